export { HeartCurve } from './HeartCurve';
export { Pie } from './Pie';
export { TimeBars } from './TimeBars';
