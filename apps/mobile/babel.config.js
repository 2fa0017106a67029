// A browser has no second runtime, so it needs no copy of each worklet's source.
const WEB_WORKLETS = {
  plugins: [
    [
      'react-native-worklets/plugin',
      { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
    ],
  ],
  // Of its own worklets, Reanimated looks only into those of easings and hooks there.
  exclude: file => /reanimated.lib.module.(?!Easing|hook)/.test(file),
};

module.exports = api =>
  api.caller(caller => caller?.platform === 'web')
    ? { presets: [WEB_WORKLETS, ['babel-preset-expo', { worklets: false, reanimated: false }]] }
    : { presets: ['babel-preset-expo'] };
