import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

/** Once a section includes anything, all else is left out: here the heart files and the key. */
const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${BACKUP_DOMAINS.map(domain => `    <exclude domain="${domain}" path="." />`).join('\n')}
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="mmkv" />
  </device-transfer>
</data-extraction-rules>
`;

/** Debug builds need the first two for Metro; libraries may declare the third. */
const NOT_IN_RELEASE = ['INTERNET', 'SYSTEM_ALERT_WINDOW', 'ACCESS_NETWORK_STATE'];

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${NOT_IN_RELEASE.map(name => `  <uses-permission android:name="android.permission.${name}" tools:node="remove" />`).join('\n')}
</manifest>
`;

const FILES = {
  'main/res/xml/data_extraction_rules.xml': EXTRACTION_RULES,
  'release/AndroidManifest.xml': RELEASE_MANIFEST,
};

/** The library exports it, which lets any app press Next. The notification's own intents need no export. */
const TAP_RECEIVER = 'app.notifee.core.NotificationReceiverActivity';

const withFiles: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      for (const [name, content] of Object.entries(FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, `<?xml version="1.0" encoding="utf-8"?>\n${content}`);
      }
      return mod;
    },
  ]);

const withAndroidPrivacy: ConfigPlugin = config =>
  withAndroidManifest(withFiles(config), mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    application.activity = [
      ...(application.activity ?? []).filter(({ $ }) => $['android:name'] !== TAP_RECEIVER),
      {
        $: {
          'android:name': TAP_RECEIVER,
          'android:exported': 'false',
          'tools:replace': 'android:exported',
        },
      },
    ];
    return mod;
  });

export default withAndroidPrivacy;
