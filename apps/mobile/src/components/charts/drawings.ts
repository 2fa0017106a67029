// Run on loading rather than at the first chart, so that preloading does the work.
import 'react-native-gifted-charts';

export { HeartCurve } from './HeartCurve';
export { Pie } from './Pie';
export { TimeBars } from './TimeBars';
