const { version } = require('./package.json');

const APP_ID = 'app.portcargotally';
const NIGHT_PAGE = '#0B0F19';

// Android installs an update only over a lower number: 1.2.3 becomes 1002003.
const buildNumber = version.split('.').reduce((sum, part) => sum * 1000 + parseInt(part, 10), 0);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Port Cargo Tally',
  slug: 'port-cargo-tally',
  scheme: 'port-tally',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: NIGHT_PAGE,
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NIGHT_PAGE },
    allowBackup: false,
    softwareKeyboardLayoutMode: 'resize',
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: "Sends the tally to the terminal's server." },
  },
  // A link to a screen that does not exist is then a type error.
  experiments: { typedRoutes: true },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: NIGHT_PAGE },
  plugins: [
    'expo-router',
    'expo-background-task',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NIGHT_PAGE }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'Reads cargo labels and photographs damage.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'react-native-ble-plx',
      { neverForLocation: true, bluetoothAlwaysPermission: 'Reads weights from the weighbridge indicator.' },
    ],
    // R8 strips classes that this expo-camera release needs for scanning.
    [
      'expo-build-properties',
      { android: { enableMinifyInReleaseBuilds: false, usesCleartextTraffic: false } },
    ],
    './plugins/with-site-security',
    './plugins/with-wedge-scanners',
  ],
};
