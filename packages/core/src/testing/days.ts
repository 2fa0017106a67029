import { DAY_MS, digestOf, newestFirst } from '..';
import { raceOf, routineOf, splitsScript, START_MS, workoutOf } from '.';

export const historyOf = workouts => workouts.map(digestOf).sort(newestFirst);
export const onDay = (day, routine, script, options) =>
  workoutOf(routine, script, { id: `day-${day}`, wallMs: START_MS + day * DAY_MS, ...options });
export const two = routineOf('station', ['Row', 'Wall balls']);
export const raceOn = (day, stationPct, runPct) =>
  onDay(day, raceOf(stationPct, runPct), splitsScript(Array(16).fill(60)));
