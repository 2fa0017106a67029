import { derivedFrom, sum } from '../collections';
import type { Person } from '../formats/schemas';
import { rowKey } from '../live/roundValues';
import { exercisesOf, isRest } from '../plan/routine';
import { breakdownOf, hasRow, type Breakdown, type Split } from '../record/breakdown';
import { logOf } from '../record/revision';
import { resultOf, type Result } from '../results/result';
import type { Score } from '../results/score';
import { apportion, wholeSeconds } from '../seconds';

/** A split and the transition after it, in the seconds that the Summary shows. `total` is the sum of the four others. */
type Line = Pick<Split, 'step' | 'status'> & {
  /** Missing where the phase was not reached. */
  seconds?: number;
  /** One that was a detected pause counts as that only. */
  transition: number;
  detected: number;
  manual: number;
  total: number;
};

type CsvRow = {
  line: Line;
  person: Person;
  /** Their place in the group. */
  seat: number;
  value?: number;
  /** When this person was done with a phase that they shared. */
  ownSeconds?: number;
  /** In a group, on the row of the last phase. */
  finishSeconds?: number;
  result?: number;
  score?: Score;
};

const manualMsOf = ({ part, transition }: Split) =>
  sum(
    [part, transition]
      .flatMap(stretch => stretch?.manualPauses ?? [])
      .map(({ startMs, endMs }) => endMs - startMs),
  );

const linesOf = derivedFrom((breakdown: Breakdown): Line[] => {
  const splits = breakdown.splits.filter(hasRow);
  const manuals = apportion(breakdown.seconds.manual, splits.map(manualMsOf));
  return splits.map(({ step, status, seconds, transition }, index) => {
    const [after, manual] = [transition?.seconds ?? 0, manuals[index] ?? 0];
    const detected = transition?.isDetectedPause ? after : 0;
    return {
      step,
      status,
      seconds: status === 'notReached' ? undefined : seconds,
      transition: after - detected,
      detected,
      manual,
      total: seconds + after + manual,
    };
  });
});

/** Each person's rows add up to the totals of their lane, from its own start. */
export function csvRowsOf({ workout, people }: Result): CsvRow[] {
  const { values } = logOf(workout);
  const columns = new Map(exercisesOf(workout.routine).map((item, column) => [item, column]));
  return people.flatMap(person => {
    const { lane, ms, score, splits } = resultOf(workout, person.id);
    const result = score ? undefined : ms && wholeSeconds(ms);
    const seat = resultOf(workout).people.findIndex(({ id }) => id === person.id);
    return linesOf(breakdownOf(workout, lane)).map((line): CsvRow => {
      const { step } = line;
      if (isRest(step)) return { line, person, seat, score, result };
      const row = values[rowKey({ round: step.round, participantId: person.id })];
      const markMs = splits[step.index]?.marks?.[person.id];
      return {
        line,
        person,
        seat,
        score,
        result,
        value: row?.[columns.get(step.item) ?? -1] ?? undefined,
        ownSeconds: markMs && wholeSeconds(markMs),
        finishSeconds:
          people.length > 1 && step.isFinal && !step.skipped && !step.block.role
            ? result
            : undefined,
      };
    });
  });
}
