import type { ExpoConfig } from 'expo/config';
import palette from '@tracker/ui/src/theme/colours.json';

const APP_ID = 'app.intervalworkouttracker';
const PICK_PHOTO_REASON = 'Choose a photo to place your workout on.';

const fonts = Object.entries({ 500: 'Medium', 600: 'SemiBold', 700: 'Bold', 800: 'ExtraBold' }).map(
  ([weight, name]) => ({
    weight: Number(weight),
    path: `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
  }),
);

const config: ExpoConfig = {
  name: 'Interval Workout Tracker',
  slug: 'interval-workout-tracker',
  version: '1.2.0',
  // The navigator keeps a phone upright everywhere but on Live.
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { de: './assets/locales/de.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // The navigator sets the status bar for each screen.
    infoPlist: { UIViewControllerBasedStatusBarAppearance: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: palette.charcoal },
    permissions: ['android.permission.health.READ_HEART_RATE'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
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
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      { photosPermission: PICK_PHOTO_REASON, cameraPermission: false, microphonePermission: false },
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
  ],
};

export default config;
