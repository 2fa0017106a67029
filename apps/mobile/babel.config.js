// A browser has no second runtime, so it needs no copy of each worklet's source.
const WEB_WORKLETS = [
  'react-native-worklets/plugin',
  { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
];

module.exports = api =>
  api.caller(caller => caller?.platform === 'web')
    ? {
        presets: [
          { plugins: [WEB_WORKLETS] },
          ['babel-preset-expo', { worklets: false, reanimated: false }],
        ],
      }
    : { presets: ['babel-preset-expo'] };
