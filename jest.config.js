const sourceAlias = { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' };
const roots = ['apps/mobile', 'dev', 'packages', 'scripts'].map((directory) => `<rootDir>/${directory}`);

const nodeProject = {
  roots,
  testEnvironment: 'node',
  moduleNameMapper: sourceAlias,
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['<rootDir>/apps/mobile/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/dev/testing/jest-setup.ts'],
    moduleNameMapper: {
      ...sourceAlias,
      // jest-expo's mock of expo-crypto returns zeros, with which cryptography tests pass vacuously.
      '^\\./ExpoCrypto$': '<rootDir>/node_modules/expo-crypto/build/ExpoCrypto.web',
      '^\\./ExpoCryptoAES$': '<rootDir>/node_modules/expo-crypto/build/aes/ExpoCryptoAES.web',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{dev,packages,scripts}/**/*.test.ts', '!**/*.integration.test.ts'],
    },
    { ...nodeProject, displayName: 'integration', testMatch: ['<rootDir>/dev/**/*.integration.test.ts'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
