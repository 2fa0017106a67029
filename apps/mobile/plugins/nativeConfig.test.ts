import { execSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, existsSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';

const APP = path.resolve('apps/mobile');
const COPY = path.join(APP, '.cache/prebuild');

const read = file => readFileSync(path.join(COPY, file), 'utf8');
const permissionTags = xml => xml.match(/<uses-permission[^>]*>/g) ?? [];
const nameOf = tag => tag.match(/android:name="android\.permission\.([^"]+)"/)[1];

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
  execSync(
    `npx expo prebuild --no-install --template ${path.resolve('node_modules/expo/template.tgz')}`,
    {
      cwd: COPY,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});

afterAll(() => rmSync(COPY, { recursive: true, force: true }));

test('the Android release has no INTERNET and only what features need', () => {
  expect(permissionsOf(read('android/app/src/release/AndroidManifest.xml'))).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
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
  expect(manifest.match(/foregroundServiceType="\w+"/g)).toEqual([
    'foregroundServiceType="mediaPlayback"',
  ]);
  const [cloud, transfer] = read('android/app/src/main/res/xml/data_extraction_rules.xml').split(
    '</cloud-backup>',
  );
  for (const domain of ['root', 'file', 'database', 'sharedpref', 'external'])
    expect(cloud).toContain(`<exclude domain="${domain}" path="." />`);
  expect(cloud).not.toContain('<include');
  expect(transfer.match(/<include[^>]*>/g)).toEqual(['<include domain="file" path="mmkv" />']);
});

test('iOS asks only for photos and runs only sound in the background', () => {
  const info = plist.parse(read('ios/IntervalWorkoutTracker/Info.plist'));
  expect(
    Object.keys(info)
      .filter(key => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(info.UIBackgroundModes).toEqual(['audio']);
});

test('iOS starts the app from a scene', () => {
  const { UIApplicationSceneManifest } = plist.parse(read('ios/IntervalWorkoutTracker/Info.plist'));
  expect(UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
  expect(read('ios/IntervalWorkoutTracker/AppDelegate.swift')).not.toContain('startReactNative');
});

test('iOS lets each screen set the status bar', () => {
  const info = plist.parse(read('ios/IntervalWorkoutTracker/Info.plist'));
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
});

test('both systems get the four weights of the font', () => {
  expect(plist.parse(read('ios/IntervalWorkoutTracker/Info.plist')).UIAppFonts).toHaveLength(4);
  expect(
    readdirSync(path.join(COPY, 'android/app/src/main/res/font')).filter(file =>
      file.endsWith('.ttf'),
    ),
  ).toHaveLength(4);
});
