const { firebaseFiles } = require('./plugins/firebaseFiles');

const UNLINKED = { platforms: { android: null, ios: null } };

// Firebase's native build steps need its files, so without them it is not linked.
module.exports = {
  dependencies: firebaseFiles
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
