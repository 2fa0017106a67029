import { isOwnerAlone } from '@tracker/core/plan/people';
import { isRace } from '@tracker/core/plan/race';
import { hasScore, isCountdown, isRest } from '@tracker/core/plan/routine';
import type { Split } from '@tracker/core/record/breakdown';
import { intervalFigures } from '@tracker/core/results/intervals';
import { hasRanking, rankingOf } from '@tracker/core/results/ranking';
import { amountIn, type Result } from '@tracker/core/results/result';
import { formatSeconds } from '@tracker/core/seconds';
import { dotted } from '@/i18n/planWords';
import type { Words } from '@/i18n/words';

export type StoryContent = {
  mode: string;
  date: string;
  name: string;
  note?: string;
  headline: string;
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

type Line = StoryContent['lines'][number];

const timeLines = (times: [label: string, seconds: number][]) =>
  times
    .filter(([, seconds]) => seconds > 0)
    .map(([label, seconds]): Line => [label, formatSeconds(seconds)]);

const finished = ({ splits }: Result) =>
  splits.filter(({ status, step }) => status === 'done' && !isRest(step) && !step.block.role);

function raceLines({ t, stepLabel }: Words, result: Result): Line[] {
  const { seconds } = result.breakdown;
  const stations = finished(result).filter(({ step }) => step.kind === 'station');
  const splits = stations.length > 0 ? stations : finished(result);
  const lines = splits.map(({ step, seconds: own }): Line => [stepLabel(step), formatSeconds(own)]);
  // Someone who waited for others has no running total of their own.
  if (result.kind === 'marked') return lines;
  return [
    ...lines,
    ...timeLines([
      [t('workout.runs'), seconds.run],
      [t('workout.transitions'), seconds.transition],
    ]),
  ];
}

const countdownLines = ({ t }: Words, result: Result): Line[] => [
  [t('builder.rounds'), String(intervalFigures(result).rounds)],
  ...timeLines(
    (['work', 'rest'] as const).map(kind => [t(`workout.${kind}`), result.breakdown.seconds[kind]]),
  ),
];

const everybody = (words: Words, { workout }: Result) =>
  rankingOf(workout, []).map(({ place, person, result }): Line => [
    `${place ? `${place}. ` : ''}${words.person(person)}`,
    words.outcome(result),
  ]);

const isRanked = ({ kind, workout }: Result) => kind === 'class' && hasRanking(workout);

function linesOf(words: Words, result: Result): Line[] {
  const { routine } = result.workout;
  if (isRanked(result)) return everybody(words, result);
  if (isCountdown(routine) && !hasScore(routine)) return countdownLines(words, result);
  if (isRace(routine)) return raceLines(words, result);
  return keySplits(finished(result)).map(({ step, seconds }) => {
    const amount = amountIn(result, step);
    return [words.stepLabel(step), amount ? words.target(amount) : formatSeconds(seconds)];
  });
}

export function storyContent(
  words: Words,
  result: Result,
  maxBpm: number | undefined,
): StoryContent {
  const { t, day, scaling, earlyEnd } = words;
  const {
    workout: { routine },
    people,
    breakdown,
  } = result;
  const lines = linesOf(words, result);
  const reasons = words.reasons(result);
  if (reasons.length > 0 || result.score)
    lines.unshift([t('workout.total'), formatSeconds(breakdown.seconds.total)]);
  if (maxBpm !== undefined)
    lines.push([
      dotted(t('story.maxHeart'), people.length > 1 && t('common.me')),
      t('heart.bpm', { bpm: maxBpm }),
    ]);
  const notes = [
    !isRanked(result) && !isOwnerAlone(people) && words.people(people),
    isRace(routine) && scaling(routine),
    earlyEnd(result),
    ...reasons,
  ];
  return {
    mode: t(`workout.${routine.mode}`),
    date: day(result),
    name: result.name,
    note: notes.filter(Boolean).join('\n') || undefined,
    headline: words.outcome(result),
    lines,
  };
}
