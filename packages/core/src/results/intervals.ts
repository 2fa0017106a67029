import { groupBy, sum } from '../collections';
import { demandKey } from '../plan/round';
import type { Result } from './result';

/** What an interval workout comes to. A round counts once all of its work is finished. */
export function intervalFigures({ breakdown }: Result) {
  const work = breakdown.splits.filter(({ step }) => step.kind === 'work');
  const rounds = [...groupBy(work, ({ step }) => `${step.section.from} ${step.round}`).values()];
  return {
    rounds: rounds.filter(splits => splits.every(({ status }) => status === 'done')).length,
    plannedRounds: rounds.length,
    /** The work time of each exercise over all rounds. */
    exercises: [...groupBy(work, ({ step }) => demandKey(step) + step.repeat).values()].flatMap(
      splits =>
        splits
          .slice(0, 1)
          .map(({ step }) => ({ step, seconds: sum(splits.map(({ seconds }) => seconds)) })),
    ),
    isAsPlanned: work.every(
      ({ step, part }, index) =>
        !part || part.ms === step.durationMs || work[index + 1]?.status === 'notReached',
    ),
  };
}
