const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const MAX_DATABASE_SIZE_MB = 1024;

/** Android caps AsyncStorage at 6 MB by default, which a few seasons of swims exceed. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
