import type { ExpoConfig } from 'expo/config';

import permissions from './locales/en/permissions.json';
import { version } from './package.json';
import { firebaseFiles } from './plugins/firebaseFiles';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'com.lanecall.app';
const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const INTER_FONTS = ['500Medium', '700Bold', '800ExtraBold', '900Black'].map((face) => ({
  path: `./node_modules/@expo-google-fonts/inter/${face}/Inter_${face}.ttf`,
  weight: parseInt(face, 10),
}));

const ASSET_PLUGINS: Plugins = [
  '@react-native-vector-icons/ionicons',
  [
    'expo-font',
    {
      android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FONTS }] },
      ios: { fonts: INTER_FONTS.map(({ path }) => path) },
    },
  ],
  ['expo-localization', { supportedLocales: ['en', 'ja', 'es'] }],
  [
    'expo-splash-screen',
    {
      backgroundColor: '#FFFFFF',
      image: './assets/splash-light.png',
      imageWidth: 96,
      dark: { backgroundColor: '#121212', image: './assets/splash-dark.png' },
    },
  ],
];

const PERMISSION_PLUGINS: Plugins = [
  './plugins/withSingleLocationPermission',
  [
    'react-native-ble-plx',
    {
      bluetoothAlwaysPermission: permissions.ios.NSBluetoothAlwaysUsageDescription,
      neverForLocation: true,
    },
  ],
  [
    'expo-location',
    {
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      locationWhenInUsePermission: permissions.ios.NSLocationWhenInUseUsageDescription,
      motionUsagePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

const FIREBASE_PLUGINS: Plugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Lanecall',
  slug: 'lanecall',
  scheme: 'lanecall',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: {
    en: './locales/en/permissions.json',
    es: './locales/es/permissions.json',
    ja: './locales/ja/permissions.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    googleServicesFile: firebaseFiles?.ios,
    supportsTablet: true,
  },
  android: {
    adaptiveIcon: {
      backgroundColor: '#000000',
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    googleServicesFile: firebaseFiles?.android,
    package: APPLICATION_ID,
  },
  plugins: [
    ...ASSET_PLUGINS,
    ...PERMISSION_PLUGINS,
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
    './plugins/withAsyncStorageSize',
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: {
    eas: { projectId: process.env.EAS_PROJECT_ID },
    hasFirebase: firebaseFiles !== null,
    hasGoogleMapsKey: Boolean(googleMapsApiKey),
  },
};

export default config;
