const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage holds 6 MB by default. A full history of 500 runs of 20,000 characters can take 30 MB in UTF-8.
const DATABASE_SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' };

module.exports = function withAndroidSettings(config) {
  const gradleConfig = withGradleProperties(config, (modConfig) => {
    const otherProperties = modConfig.modResults.filter(({ key }) => key !== DATABASE_SIZE_PROPERTY.key);
    modConfig.modResults = [...otherProperties, DATABASE_SIZE_PROPERTY];
    return modConfig;
  });
  return withAndroidManifest(gradleConfig, (modConfig) => {
    // The debug manifest overrides this, so that a development build reaches Metro.
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$['android:usesCleartextTraffic'] = 'false';
    return modConfig;
  });
};
