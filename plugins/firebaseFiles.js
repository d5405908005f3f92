const { GOOGLE_SERVICES_JSON: android, GOOGLE_SERVICE_INFO_PLIST: ios } = process.env;

/** The paths of both Firebase files, or null for a build without crash reports. */
module.exports = { firebaseFiles: android && ios ? { android, ios } : null };
