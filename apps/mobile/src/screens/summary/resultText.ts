import { valueIn } from '@tracker/core/live/roundValues';
import { isOwnerAlone } from '@tracker/core/plan/people';
import { isRace } from '@tracker/core/plan/race';
import { exercisesOf, isPlainList } from '@tracker/core/plan/routine';
import { isAsBefore } from '@tracker/core/plan/steps';
import { hasRow, type Split } from '@tracker/core/record/breakdown';
import { logOf } from '@tracker/core/record/revision';
import type { Digest } from '@tracker/core/results/digest';
import { rankingOf } from '@tracker/core/results/ranking';
import { amountIn, secondsWithGroup, type Result } from '@tracker/core/results/result';
import { formatSeconds } from '@tracker/core/seconds';
import { dotted } from '@/i18n/planWords';
import type { Words } from '@/i18n/words';

/** What the first person reached: in a max exercise, or as a circuit's value. */
function reachedIn({ t, target, number }: Words, result: Result, { step }: Split) {
  const { workout, people } = result;
  const amount = amountIn(result, step);
  if (amount) return target(amount);
  const value =
    step.block.asksForValues &&
    people.length === 1 &&
    valueIn(logOf(workout).values, {
      round: step.round,
      column: exercisesOf(workout.routine).indexOf(step.item),
      participantId: people[0]?.id ?? '',
    });
  return typeof value === 'number' && t('text.reached', { value: number(value) });
}

function splitLine(words: Words, result: Result, split: Split): string {
  const { step, status, seconds } = split;
  const demand = !isAsBefore(step) && step.kind !== 'rest' && words.stepDemand(step);
  const outcome = dotted(
    (status === 'done' || status === 'cut') && formatSeconds(seconds),
    status !== 'done' && words.t(`workout.${status}`),
    reachedIn(words, result, split),
  );
  return `${dotted(words.stepLabel(step), demand)}: ${outcome}`;
}

function splitLines(words: Words, result: Result): string[] {
  const rows = result.splits.filter(split => hasRow(split) && !split.step.skipped);
  const namesBlocks = !isPlainList(result.workout.routine);
  const sums = [
    [words.t('workout.transitions'), result.breakdown.seconds.transition],
    [words.t('summary.withGroup'), secondsWithGroup(result)],
  ] as const;
  return [
    ...rows.flatMap((split, row) => {
      const { block } = split.step;
      const line = splitLine(words, result, split);
      if (!namesBlocks || block === rows[row - 1]?.step.block) return line;
      return [...(row > 0 ? [''] : []), words.blockLine(block) || [], line].flat();
    }),
    ...sums.flatMap(([label, seconds]) => (seconds ? `${label}: ${formatSeconds(seconds)}` : [])),
  ];
}

const rankingLines = (words: Words, { workout }: Result, history: readonly Digest[]) =>
  rankingOf(workout, history).map(({ place, person, result, isDoubtful }) =>
    dotted(
      `${place ? `${place}. ` : ''}${words.person(person)}: ${words.outcome(result)}`,
      result.ms !== undefined && words.earlyEnd(result),
      isDoubtful && words.t('workout.doubtful'),
    ),
  );

/** For a chat: a result with all its splits, or a class with its whole ranking. Heart values stay on the phone. */
export function resultText(words: Words, result: Result, history: readonly Digest[]): string {
  const { t } = words;
  const { kind, people, score, workout, breakdown } = result;
  const isClass = kind === 'class';
  const reasons = words.reasons(result);
  const head = [
    dotted(result.name, words.day(result)),
    isRace(workout.routine) && words.scaling(workout.routine),
    !isClass && !isOwnerAlone(people) && words.people(people),
    !isClass && `${t(score ? 'workout.score' : 'workout.result')}: ${words.outcome(result)}`,
    !isClass && words.earlyEnd(result),
    !isClass &&
      (score ?? reasons.length > 0) &&
      dotted(`${t('workout.total')}: ${formatSeconds(breakdown.seconds.total)}`, ...reasons),
  ];
  const body = isClass ? rankingLines(words, result, history) : splitLines(words, result);
  return [...head.filter(Boolean), '', ...body].join('\n').trim();
}
