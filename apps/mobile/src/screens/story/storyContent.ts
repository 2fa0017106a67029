import {
  breakdownOf,
  formatMs,
  formatSeconds,
  isOwnerAlone,
  rankingOf,
  wholeSeconds,
  type PersonResult,
  intervalFigures,
  minBy,
  resultOf,
  rulesOf,
  type Split,
  type Workout,
} from '@tracker/core';
import { DASH, type Words } from '@/i18n/words';

export type StoryContent = {
  mode: string;
  date: string;
  name: string;
  note?: string;
  total: string;
  lines: [label: string, value: string][];
};

const MOST_LINES = 5;

/** The longest few, in the order they were done. */
function keySplits(splits: readonly Split[]): Split[] {
  return [...splits]
    .sort((a, b) => b.ms - a.ms)
    .slice(0, MOST_LINES)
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

const splitTimes = ({ stepLabel }: Words, { routine }: Workout, splits: readonly Split[]) =>
  keySplits(splits).map(({ step, seconds }): Time => [stepLabel(step, routine), seconds]);

/** One person's marks in a group with shared phases. */
function markedSplits({ splits }: PersonResult): Split[] {
  return splits.flatMap(({ split, ms }) =>
    ms === undefined ? [] : { ...split, ms, seconds: wholeSeconds(ms) },
  );
}

function timesOf(words: Words, workout: Workout, member: PersonResult | undefined): Time[] {
  const { isCourse, isCountdown } = rulesOf(workout.routine);
  if (isCountdown) return intervalTimes(words, workout);
  if (member) return splitTimes(words, workout, markedSplits(member));
  if (workout.ownPace)
    return rankingOf(workout, [])
      .slice(0, MOST_LINES)
      .map(({ place, participant, finishMs = 0 }) => [
        `${place}. ${words.person(participant)}`,
        wholeSeconds(finishMs),
      ]);
  return isCourse ? raceTimes(words, workout) : splitTimes(words, workout, finished(workout));
}

/** `member` is one person of a group with shared phases. */
export function storyContent(
  words: Words,
  workout: Workout,
  maxBpm: number | undefined,
  member?: PersonResult,
): StoryContent {
  const { t, day, scaling, earlyEnd } = words;
  const { routine } = workout;
  const result = resultOf(workout);
  const breakdown = breakdownOf(workout);
  const { isCourse, isCountdown } = rulesOf(routine);
  const lines = timesOf(words, workout, member)
    .filter(([, time]) => time > 0)
    .map(([label, time]): [string, string] => [label, formatSeconds(time)]);
  if (isCountdown) lines.unshift([t('builder.rounds'), String(intervalFigures(workout).rounds)]);
  const people = member ? [member.participant] : workout.participants;
  if (maxBpm !== undefined && (!member || isOwnerAlone(people)))
    lines.push([t('story.maxHeart'), t('heart.bpm', { bpm: maxBpm })]);

  return {
    mode: t(`workout.${routine.mode}`),
    date: day(result),
    name: result.name,
    note:
      [
        people.length === 1 && !isOwnerAlone(people) && words.people(people),
        isCourse && scaling(routine),
        earlyEnd(breakdown),
      ]
        .filter(Boolean)
        .join('\n') || undefined,
    total:
      member && !isCountdown
        ? member.finishMs === undefined
          ? DASH
          : formatMs(member.finishMs)
        : formatSeconds(breakdown.seconds.total),
    lines,
  };
}
