import type { ExpoConfig } from 'expo/config';
import palette from '@tracker/ui/src/theme/colours.json';
import { version } from './package.json';

const APP_ID = 'app.intervalworkouttracker';
const PICK_PHOTO_REASON = 'Choose a photo to place your workout on.';

/** 1.2.3 is build 10203, so that no new version can forget its number. */
const buildNumber = version.split('.').reduce((number, part) => number * 100 + Number(part), 0);

/** Libraries declare these for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'CAMERA',
  // With it, setting the audio mode would also turn the speakerphone on.
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
];

const fonts = Object.entries({ 500: 'Medium', 600: 'SemiBold', 700: 'Bold', 800: 'ExtraBold' }).map(
  ([weight, name]) => ({
    weight: Number(weight),
    path: `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
  }),
);

const config: ExpoConfig = {
  name: 'Interval Workout Tracker',
  slug: 'interval-workout-tracker',
  version,
  // The navigator keeps a phone upright everywhere but on Live.
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { de: './assets/locales/de.json' },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The navigator sets the status bar for each screen.
      UIViewControllerBasedStatusBarAppearance: true,
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: palette.charcoal },
    permissions: ['android.permission.health.READ_HEART_RATE'],
    blockedPermissions: UNUSED_PERMISSIONS.map(name => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  // Relative addresses let the web build run from any folder.
  experiments: { reactCompiler: true, baseUrl: process.env.TRACKER_WEB_EXPORT ? '.' : undefined },
  plugins: [
    './plugins/withAndroidPrivacy.ts',
    // Built with the iOS 27 SDK, an app without scenes crashes at launch.
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: palette.charcoal },
    ],
    [
      'expo-font',
      {
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: fonts }] },
        ios: { fonts: fonts.map(font => font.path) },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    // On Android the notification's service keeps sound playing, so expo-audio needs none of its own.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: { types: ['mediaPlayback'] },
          icons: [{ name: 'notification_icon', path: './assets/notification.png', type: 'small' }],
        },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        photosPermission: PICK_PHOTO_REASON,
        // The App Store wants a text for each request that a library links, even if it is never made.
        cameraPermission: 'This app takes no photos. It only uses one that you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PICK_PHOTO_REASON,
        savePhotosPermission: 'Save your story image to your photos.',
        granularPermissions: [],
      },
    ],
    'react-native-health-connect',
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Your heart rate is read to show it for each phase of a workout. It stays on this device.',
        NSHealthUpdateUsageDescription:
          'This app never writes to Health. It only reads heart rate.',
      },
    ],
  ],
};

export default config;
