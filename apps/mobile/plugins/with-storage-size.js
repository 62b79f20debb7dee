const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const STORAGE_SIZE_MB = 1024;

/**
 * Raises Android's AsyncStorage limit, whose default of 6 MB is less than a usual site's records.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((entry) => entry.type !== 'property' || entry.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });
