import {
  breakdownOf,
  formatSeconds,
  intervalFigures,
  minBy,
  resultOf,
  rulesOf,
  type Split,
  type Workout,
} from '@tracker/core';
import type { Words } from '@/i18n/words';

export type StoryContent = {
  mode: string;
  date: string;
  name: string;
  note?: string;
  total: string;
  lines: [label: string, value: string][];
};

const MOST_SPLITS = 5;

/** The longest few, in the order they were done. */
function keySplits(splits: readonly Split[]): Split[] {
  return [...splits]
    .sort((a, b) => b.ms - a.ms)
    .slice(0, MOST_SPLITS)
    .sort((a, b) => a.step.index - b.step.index);
}

type Time = [label: string, seconds: number];

const finished = (workout: Workout) =>
  breakdownOf(workout).splits.filter(({ status }) => status === 'done');

function raceTimes({ t }: Words, workout: Workout): Time[] {
  const { seconds } = breakdownOf(workout);
  const runs = finished(workout).filter(({ step }) => step.kind === 'run');
  return [
    [t('workout.runs'), seconds.run],
    [t('workout.stations'), seconds.station],
    [t('workout.transitions'), seconds.transition],
    [t('story.fastestRun'), minBy(runs, ({ ms }) => ms)?.seconds ?? 0],
  ];
}

function intervalTimes({ t }: Words, workout: Workout): Time[] {
  const { seconds } = breakdownOf(workout);
  return [
    [t('workout.work'), seconds.work],
    [t('workout.rest'), seconds.rest],
  ];
}

function splitTimes({ stepLabel }: Words, workout: Workout): Time[] {
  return keySplits(finished(workout)).map(({ step, seconds }) => [
    stepLabel(step, workout.routine),
    seconds,
  ]);
}

export function storyContent(
  words: Words,
  workout: Workout,
  maxBpm: number | undefined,
): StoryContent {
  const { t, day, scaling, earlyEnd } = words;
  const { routine } = workout;
  const result = resultOf(workout);
  const breakdown = breakdownOf(workout);
  const { isCourse, isCountdown } = rulesOf(routine);
  const lines = (isCourse ? raceTimes : isCountdown ? intervalTimes : splitTimes)(words, workout)
    .filter(([, time]) => time > 0)
    .map(([label, time]): [string, string] => [label, formatSeconds(time)]);
  if (isCountdown) lines.unshift([t('builder.rounds'), String(intervalFigures(workout).rounds)]);
  if (maxBpm !== undefined) lines.push([t('story.maxHeart'), t('heart.bpm', { bpm: maxBpm })]);

  return {
    mode: t(`workout.${routine.mode}`),
    date: day(result),
    name: result.name,
    note:
      [isCourse && scaling(routine), earlyEnd(breakdown)].filter(Boolean).join('\n') || undefined,
    total: formatSeconds(breakdown.seconds.total),
    lines,
  };
}
