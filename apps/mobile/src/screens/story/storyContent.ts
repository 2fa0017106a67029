import { minBy } from '@tracker/core/collections';
import { isOwnerAlone } from '@tracker/core/plan/people';
import { isRace } from '@tracker/core/plan/race';
import { fixedLengthMs } from '@tracker/core/plan/routine';
import type { Split } from '@tracker/core/record/breakdown';
import { intervalFigures } from '@tracker/core/results/intervals';
import { rankingOf } from '@tracker/core/results/ranking';
import type { Result } from '@tracker/core/results/result';
import { formatSeconds, wholeSeconds } from '@tracker/core/seconds';
import { dotted, timeOrDash, type Words } from '@/i18n/words';

export type StoryContent = {
  mode: string;
  date: string;
  name: string;
  note?: string;
  headline: string;
  lines: [label: string, value: string][];
};

const MOST_LINES = 5;
const MOST_NAMED = 2;

/** The longest few, in the order they were done. */
function keySplits(splits: readonly Split[]): Split[] {
  return [...splits]
    .sort((a, b) => b.ms - a.ms)
    .slice(0, MOST_LINES)
    .sort((a, b) => a.step.index - b.step.index);
}

type Time = [label: string, seconds: number];

const finished = ({ splits }: Result) => splits.filter(({ status }) => status === 'done');

function raceTimes({ t }: Words, result: Result): Time[] {
  const { seconds } = result.breakdown;
  const runs = finished(result).filter(({ step }) => step.kind === 'run');
  return [
    [t('workout.runs'), seconds.run],
    [t('workout.stations'), seconds.station],
    [t('workout.transitions'), seconds.transition],
    [t('story.fastestRun'), minBy(runs, ({ ms }) => ms)?.seconds ?? 0],
  ];
}

const leaders = (words: Words, { workout }: Result) =>
  rankingOf(workout, [])
    .filter(({ place }) => place)
    .slice(0, MOST_LINES)
    .map(({ place, person, result }): Time => [
      `${place}. ${words.person(person)}`,
      wholeSeconds(result.ms ?? 0),
    ]);

function timesOf(words: Words, result: Result): Time[] {
  const { routine } = result.workout;
  if (fixedLengthMs(routine))
    return (['work', 'rest'] as const).map(kind => [
      words.t(`workout.${kind}`),
      result.breakdown.seconds[kind],
    ]);
  if (result.lane === undefined) return leaders(words, result);
  if (isRace(routine) && result.kind !== 'marked') return raceTimes(words, result);
  return keySplits(finished(result)).map(({ step, seconds }) => [words.stepLabel(step), seconds]);
}

export function storyContent(
  words: Words,
  result: Result,
  maxBpm: number | undefined,
): StoryContent {
  const { t, day, scaling, earlyEnd } = words;
  const {
    workout: { routine },
    kind,
    people,
    breakdown,
  } = result;
  const lines = timesOf(words, result)
    .filter(([, time]) => time > 0)
    .map(([label, time]): [string, string] => [label, formatSeconds(time)]);
  if (fixedLengthMs(routine))
    lines.unshift([t('builder.rounds'), String(intervalFigures(result).rounds)]);
  const reasons = words.reasons(result);
  if (reasons.length > 0)
    lines.unshift([t('workout.total'), formatSeconds(breakdown.seconds.total)]);
  if (maxBpm !== undefined)
    lines.push([
      dotted(t('story.maxHeart'), people.length > 1 && t('common.me')),
      t('heart.bpm', { bpm: maxBpm }),
    ]);
  const notes = [
    kind !== 'class' &&
      !isOwnerAlone(people) &&
      people.length <= MOST_NAMED &&
      words.people(people),
    isRace(routine) && scaling(routine),
    earlyEnd(result),
    ...reasons,
  ];
  return {
    mode: t(`workout.${routine.mode}`),
    date: day(result),
    name: result.name,
    note: notes.filter(Boolean).join('\n') || undefined,
    headline: timeOrDash(result.ms),
    lines,
  };
}
