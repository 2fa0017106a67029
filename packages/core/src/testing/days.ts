import { bestFor } from '../results/bests';
import { compareResults } from '../results/compare';
import { digestOf, newestFirst } from '../results/digest';
import { resultOf } from '../results/result';
import { DAY_MS } from '../seconds';
import { raceOf, routineOf, splitsScript, START_MS, workoutOf } from './workouts';

export const historyOf = workouts => workouts.map(digestOf).sort(newestFirst);
export const onDay = (day, routine, script, options) =>
  workoutOf(routine, script, { id: `day-${day}`, wallMs: START_MS + day * DAY_MS, ...options });
export const two = routineOf('station', ['Row', 'Wall balls']);
export const raceOn = (day, stationPct, runPct) =>
  onDay(day, raceOf(stationPct, runPct), splitsScript(Array(16).fill(60)));

export const compared = workouts => compareResults(workouts.map(workout => resultOf(workout)));

/** The best of this workout's people at its routine. */
export const bestLike = (workout, history) =>
  bestFor(workout.routine, resultOf(workout).people, history);
