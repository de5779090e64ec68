const { version } = require('../package.json');

const APP_ID = 'com.example.learning';
const NAVY = '#1a237e';
const ROBOTO = [
  { path: './public/fonts/Roboto-Regular.ttf', weight: 400 },
  { path: './public/fonts/Roboto-Medium.ttf', weight: 500 },
  { path: './public/fonts/Roboto-Bold.ttf', weight: 700 },
];
const CALENDAR_USE = 'To add your training sessions to your calendar and keep them up to date.';

const permissions = names => names.map(name => `android.permission.${name}`);

/**
 * android/ and ios/ are generated from this: run `npm run prebuild:native` after a change.
 * @type {import('expo/config').ExpoConfig}
 */
module.exports = {
  name: 'Learning',
  slug: 'learning',
  version,
  scheme: 'app',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  platforms: ['android', 'ios', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: 'To scan attendance codes and to be seen in virtual classrooms.',
      NSMicrophoneUsageDescription: 'To be heard in virtual classrooms.',
      NSPhotoLibraryUsageDescription: 'To add a photo to your profile or to a question.',
      NSPhotoLibraryAddUsageDescription: 'To save a shared image to your photos.',
      NSLocalNetworkUsageDescription:
        'To reach colleagues on the same network in virtual classrooms.',
      NSCalendarsUsageDescription: CALENDAR_USE,
      NSCalendarsFullAccessUsageDescription: CALENDAR_USE,
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // A backup would carry one person's cache and unsent answers to another device.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    permissions: permissions([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'WRITE_CALENDAR',
    ]),
    // The template and libraries ask for these. Files go through the system's pickers instead.
    blockedPermissions: permissions([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  },
  plugins: [
    // Changes apply from the last plugin to the first, so this one follows expo-notifications.
    './plugins/withoutPush',
    './plugins/withReleaseSigning',
    './plugins/withBugsnag',
    '@react-native-vector-icons/material-design-icons',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    [
      'expo-font',
      {
        android: { fonts: [{ fontFamily: 'Roboto', fontDefinitions: ROBOTO }] },
        ios: { fonts: ROBOTO.map(font => font.path) },
      },
    ],
  ],
};
