import {
  breakdownOf,
  formatSeconds,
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

export function storyContent(
  { t, day, scaling, stepLabel, earlyEnd }: Words,
  workout: Workout,
  maxBpm: number | undefined,
): StoryContent {
  const { routine } = workout;
  const result = resultOf(workout);
  const breakdown = breakdownOf(workout);
  const { splits, seconds } = breakdown;
  const done = splits.filter(({ status, step }) => status === 'done' && step.kind !== 'rest');
  const isRace = rulesOf(routine).isCourse;
  const fastestRun = minBy(
    done.filter(({ step }) => step.kind === 'run'),
    ({ ms }) => ms,
  );

  const raceTimes: [string, number][] = [
    [t('workout.runs'), seconds.run],
    [t('workout.stations'), seconds.station],
    [t('workout.transitions'), seconds.transition],
    [t('story.fastestRun'), fastestRun?.seconds ?? 0],
  ];
  const times = isRace
    ? raceTimes.filter(([, time]) => time > 0)
    : keySplits(done).map(split => [stepLabel(split.step, routine), split.seconds] as const);
  const lines = times.map(([label, time]): [string, string] => [label, formatSeconds(time)]);
  if (maxBpm !== undefined) lines.push([t('story.maxHeart'), t('heart.bpm', { bpm: maxBpm })]);

  return {
    mode: t(`workout.${routine.mode}`),
    date: day(result),
    name: result.name,
    note: [isRace && scaling(routine), earlyEnd(breakdown)].filter(Boolean).join('\n') || undefined,
    total: formatSeconds(seconds.total),
    lines,
  };
}
