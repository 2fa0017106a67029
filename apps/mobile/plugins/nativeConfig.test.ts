import { execSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, existsSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';

const APP = path.resolve('apps/mobile');
const COPY = path.join(APP, '.cache/prebuild');

const read = file => readFileSync(path.join(COPY, file), 'utf8');
const permissionTags = xml => xml.match(/<uses-permission[^>]*>/g) ?? [];
const nameOf = tag => tag.match(/android:name="android\.permission\.([^"]+)"/)[1];

const run = command =>
  execSync(`npx ${command}`, {
    cwd: COPY,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });

const readPlist = name => plist.parse(read(`ios/IntervalWorkoutTracker/${name}`));

function libraryManifests() {
  const { dependencies } = JSON.parse(read('package.json'));
  return Object.keys(dependencies)
    .map(name => path.resolve('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(file => existsSync(file))
    .map(file => readFileSync(file, 'utf8'));
}

/** What the manifest merger would leave. */
function permissionsOf(...manifests) {
  const tags = [
    ...manifests,
    read('android/app/src/main/AndroidManifest.xml'),
    ...libraryManifests(),
  ].flatMap(permissionTags);
  const removed = tags.filter(tag => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter(name => !removed.includes(name)).sort();
}

// Generated in a copy, so that a developer's own native folders are left alone.
beforeAll(() => {
  rmSync(COPY, { recursive: true, force: true });
  mkdirSync(COPY, { recursive: true });
  for (const entry of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(path.join(APP, entry), path.join(COPY, entry), { recursive: true });
  run(`expo prebuild --no-install --template ${path.resolve('node_modules/expo/template.tgz')}`);
});

afterAll(() => rmSync(COPY, { recursive: true, force: true }));

test('the Android release has no INTERNET and only what features need', () => {
  expect(permissionsOf(read('android/app/src/release/AndroidManifest.xml'))).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
    'health.READ_HEART_RATE',
  ]);
  expect(permissionsOf()).toContain('INTERNET');
  expect(read('android/gradle.properties')).toContain('android.minSdkVersion=26');
});

test('Android backs nothing up to the cloud and transfers only the workout store', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  const [cloud, transfer] = read('android/app/src/main/res/xml/data_extraction_rules.xml').split(
    '</cloud-backup>',
  );
  for (const domain of ['root', 'file', 'database', 'sharedpref', 'external'])
    expect(cloud).toContain(`<exclude domain="${domain}" path="." />`);
  expect(cloud).not.toContain('<include');
  expect(transfer.match(/<include[^>]*>/g)).toEqual(['<include domain="file" path="mmkv" />']);
});

test('Android’s one service is the notification’s, which has its icon', () => {
  const services = read('android/app/src/main/AndroidManifest.xml').match(/<service[^>]*>/g);
  expect(services).toEqual([
    '<service android:name="app.notifee.core.ForegroundService" android:exported="false" android:foregroundServiceType="mediaPlayback"/>',
  ]);
  expect(readdirSync(path.join(COPY, 'android/app/src/main/res/drawable-xxhdpi'))).toContain(
    'notification_icon.png',
  );
});

test('no other app can press the notification’s buttons', () => {
  const name = 'android:name="app.notifee.core.NotificationReceiverActivity"';
  expect(libraryManifests().join()).toContain(name);
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
    `<activity ${name} android:exported="false" tools:replace="android:exported"/>`,
  );
});

test('iOS has a text in both languages for each request that is linked, and runs only sound in the background', () => {
  const info = readPlist('Info.plist');
  const keys = Object.keys(info)
    .filter(key => key.endsWith('UsageDescription'))
    .sort();
  expect(keys).toEqual([
    'NSCameraUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  const german = read('ios/IntervalWorkoutTracker/Supporting/de.lproj/InfoPlist.strings');
  expect(german.match(/NS\w+UsageDescription/g).sort()).toEqual(keys);
  expect(info.UIBackgroundModes).toEqual(['audio']);
});

test('iOS is entitled to HealthKit alone, without background delivery or push', () => {
  expect({ ...readPlist('IntervalWorkoutTracker.entitlements') }).toEqual({
    'com.apple.developer.healthkit': true,
  });
});

test.each([
  ['ios', ['@kingstinct/react-native-healthkit', '@react-native-healthkit/core']],
  ['android', ['react-native-health-connect', 'react-native-notify-kit']],
])('%s links only its own health and notification libraries', (platform, expected) => {
  const linked = run(`expo-modules-autolinking react-native-config --json -p ${platform}`);
  const names = Object.keys(JSON.parse(linked).dependencies);
  expect(names.filter(name => /health|notif/.test(name)).sort()).toEqual(expected);
});

test('both build numbers follow from the version', () => {
  const { version } = JSON.parse(read('package.json'));
  expect(version).toMatch(/^[1-9]\d*\.\d\d?\.\d\d?$/);
  const build = version.replace(/\.(\d+)/g, (_, part) => part.padStart(2, '0'));
  expect(readPlist('Info.plist')).toMatchObject({
    CFBundleShortVersionString: version,
    CFBundleVersion: build,
  });
  expect(read('android/app/build.gradle')).toContain(`versionCode ${build}\n`);
});

test('iOS starts the app from a scene', () => {
  const { UIApplicationSceneManifest } = readPlist('Info.plist');
  expect(UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
  expect(read('ios/IntervalWorkoutTracker/AppDelegate.swift')).not.toContain('startReactNative');
});

test('iOS lets each screen set the status bar', () => {
  const info = readPlist('Info.plist');
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
});

test('both systems get the four weights of the font', () => {
  expect(readPlist('Info.plist').UIAppFonts).toHaveLength(4);
  expect(
    readdirSync(path.join(COPY, 'android/app/src/main/res/font')).filter(file =>
      file.endsWith('.ttf'),
    ),
  ).toHaveLength(4);
});
