// Metro bundles all that a library's index exports. Nothing here uses these parts.
const UNUSED = {
  'gifted-charts': /Bubble|CandleStick|Radar|Pyramid|PieChartPro|\/pro$|Bicolor/i,
  'react-i18next': /Trans(WithoutContext)?\.js$|SSR/,
  'react-native-gesture-handler': /\/(Swipeable|DrawerLayout)$/,
  'react-native-keyboard-controller': /\/Keyboard(AvoidingView|Toolbar|ChatScrollView)$/,
  'react-native-reanimated': /\/(screenTransition|PerformanceMonitor)$/,
};

/** Only for a library's index: a file that needs the part for itself still gets it. */
exports.isUnusedExport = (importer, name) =>
  /node_modules.*index\.[jt]s$/.test(importer) &&
  Object.entries(UNUSED).some(([library, part]) => importer.includes(library) && part.test(name));
