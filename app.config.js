const { version } = require('./package.json');

const APPLICATION_ID = 'nz.fenceline.app';
const BRAND_COLOR = '#0B3B2A';

// Expo's template and the libraries' own manifests declare these. The app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
];

module.exports = {
  name: 'Fenceline',
  slug: 'fenceline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fenceline shows where you are and whether that land has public access. Your location stays on this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Fenceline adds the map screenshots you save to your photos.',
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    ['./plugins/withBackupExclusion', { directoryName: 'offline' }],
  ],
};
