// Metro bundles all that a file imports. Each line names some files, and their imports that nothing here uses.
const EVERYWHERE = [
  [/gifted-charts.*index/, /Bubble|CandleStick|Radar|Pyramid|PieChartPro|\/pro$|Bicolor/i],
  [/react-i18next.*index/, /Trans(WithoutContext)?\.js$|SSR/],
  [/gesture-handler.*index/, /\/(Swipeable|DrawerLayout)$/],
  [/keyboard-controller.*index/, /\/Keyboard(AvoidingView|Toolbar|ChatScrollView)$/],
  [/reanimated.*index/, /\/(screenTransition|PerformanceMonitor)\b/],
];

// A browser parses the whole script at launch, and its tests run what is left. Neither holds for a phone.
const ON_THE_WEB = [
  // Ready-made animations.
  [/reanimated.*index/, /defaultAnimations|(?<!Linear)Transition\b|\/css\//],
  [/reanimated.*config/, /\/animation\/\w+\.web/],
  // Ready-made controls, headers and tabs.
  [/bottom-sheet.lib.module.index/, /Modal|Scroll|Backdrop|TextInput|View|touchables/],
  [/gesture-handler.lib.module.index/, /components\/(?!GestureHandlerRootView)/],
  [/navigation.elements.*index/, /(\/Header(Background|Title)?|Button|Badge|Pressable)\.js/],
  [/BottomTabBar/, /BottomTabItem/],
  // Gesture Handler's former engine.
  [/gesture-handler/, /\/web_hammer\/\w+(Handler|Manager)$/],
  [/bottom-tabs|sonner/, /^react-native-screens$/],
  [/react-native-svg/, /\/xml$/],
  // It reads colours out of `accent-` classes.
  [/uniwind/, /^culori$/],
];

exports.isUnusedExport = (importer, name, platform) => {
  const [, file = ''] = importer.split(/.*node_modules/);
  return [...EVERYWHERE, ...(platform === 'web' ? ON_THE_WEB : [])].some(
    ([files, imports]) => files.test(file) && imports.test(name),
  );
};
