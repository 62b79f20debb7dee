const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'integration'),
  displayName: 'outages',
  rootDir: '../..',
  testMatch: ['<rootDir>/dev/outages/*.spec.ts'],
  globalSetup: '<rootDir>/dev/outages/assign-addresses.ts',
  // A test includes MySQL's crash recovery and a retry delay of up to 60 s.
  testTimeout: 180_000,
};
