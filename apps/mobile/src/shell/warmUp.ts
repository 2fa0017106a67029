import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import ReorderableList from 'react-native-reorderable-list';
import { BuilderScreen } from '@/screens/builder/BuilderScreen';
import { LiveScreen } from '@/screens/live/LiveScreen';
import { SummaryScreen } from '@/screens/summary/SummaryScreen';
import { loadMoreHistory } from '@/stores/history';

const DELAY_MS = 300;

// A module runs when it is first mentioned. Mentioning these after launch takes that off the first taps.
const CODE = [
  () => Gesture.Pan(),
  () => GestureDetector,
  () => ReorderableList,
  () => ReanimatedSwipeable,
  () => [BuilderScreen, LiveScreen, SummaryScreen],
];

/** Gets ready for what comes after Home, in short pieces that a tap can get between. */
export function warmUp() {
  const code = [...CODE];
  function step() {
    if (loadMoreHistory() || code.shift()?.()) setTimeout(step);
  }
  setTimeout(step, DELAY_MS);
}
