const { withAndroidManifest } = require('expo/config-plugins');

/**
 * The ble-plx plugin declares the location permissions again, limited to Android 11 and lower.
 * The course editor needs them on every version, so only expo-location's declarations are kept.
 * Manifest changes run in reverse order, so list this plugin before ble-plx.
 */
module.exports = function withSingleLocationPermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    delete manifestConfig.modResults.manifest['uses-permission-sdk-23'];
    return manifestConfig;
  });
};
