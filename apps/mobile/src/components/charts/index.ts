import { onDemand } from '../onDemand';

// One entry for all charts keeps their library in a single piece that launch does not load.
const drawings = () => import('./drawings');

export const HeartCurve = onDemand(async () => (await drawings()).HeartCurve);
export const Pie = onDemand(async () => (await drawings()).Pie);
export const TimeBars = onDemand(async () => (await drawings()).TimeBars);

export function preloadCharts() {
  Pie.preload();
  TimeBars.preload();
}
