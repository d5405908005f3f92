const android = process.env.GOOGLE_SERVICES_JSON;
const ios = process.env.GOOGLE_SERVICE_INFO_PLIST;

/** The paths of both Firebase files, or null for a build without crash reports. */
module.exports = { firebaseFiles: android && ios ? { android, ios } : null };
