// A development build reads `extra` from the project that Metro serves, not from its own config.
module.exports = ({ config }) => ({
  ...config,
  extra: { hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY) },
});
