const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

const PRESETS = { ios: getIOSPreset, android: getAndroidPreset };

/** Published in a form that Node cannot run, or with worklets to compile. */
const UNCOMPILED =
  '@?react-(n|freeze)|@?expo|jest-expo|uniwind|@gorhom|sonner|gifted|@noble|@exodus';

/** The Jest project that runs the journeys on one platform. */
exports.journeysOn = (platform, shared) => {
  const { watchPlugins: _, ...preset } = PRESETS[platform]();
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/journeys'],
    globalSetup: require.resolve('./compileStyles'),
    resolver: require.resolve('./resolver'),
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/journeys/setUp/nativeParts.ts'],
    moduleNameMapper: {
      ...shared.moduleNameMapper,
      'global\\.css$': `<rootDir>/apps/mobile/.cache/journeys/${platform}.js`,
    },
    transform: {
      ...shared.transform,
      '\\.m?[jt]sx?$': [require.resolve('./transformer'), { platform }],
      '\\.(png|ttf)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
};
