import { sum } from '../collections';
import type { Participant, Timeline, Workout } from '../formats/schemas';
import { rowKey } from '../live/roundValues';
import { breakDown, type Split } from '../record/breakdown';
import { resultOf } from '../record/revision';
import { personResults } from '../results/group';
import { isFinalStep, type Step } from '../plan/steps';
import { apportion, wholeSeconds } from '../seconds';

/** A line of the Summary's table, with the transition under it. */
type Line = Pick<Split, 'step' | 'status' | 'part' | 'transition'>;

/** In the seconds that the Summary shows. `total` is the sum of the four others. */
type TimedLine = {
  /** Missing where only the finish was timed. */
  step?: Step;
  status: Split['status'];
  /** Missing where the phase was not reached. */
  seconds?: number;
  /** One that was a detected pause counts as that only. */
  transition: number;
  detected: number;
  manual: number;
  total: number;
};

type CsvRow = {
  line: TimedLine;
  person: Participant;
  value?: number;
  /** When this person was done with a phase that they shared. */
  ownSeconds?: number;
  /** In a group, on the row of the last phase. */
  finishSeconds?: number;
};

function linesOf(split: Split): Line[] {
  const { step, part, transition } = split;
  if (step.kind === 'rest' && !part) return [];
  if (transition?.kind !== 'rest') return [split];
  // What was left of an EMOM's minute is a rest like any other.
  const rest: Step = { ...step, kind: 'rest', target: undefined, durationMs: undefined };
  return [
    { ...split, transition: undefined },
    { step: rest, status: 'done', part: transition },
  ];
}

const manualMsOf = ({ part, transition }: Line) =>
  sum(
    [part, transition]
      .flatMap(stretch => stretch?.manualPauses ?? [])
      .map(({ startMs, endMs }) => endMs - startMs),
  );

function timesOf(line: Line, manual: number): TimedLine {
  const { step, status, part, transition } = line;
  const [seconds, after] = [part?.seconds ?? 0, transition?.seconds ?? 0];
  const detected = transition?.isDetectedPause ? after : 0;
  return {
    step: part?.kind === 'unsplit' ? undefined : step,
    status,
    seconds: status === 'notReached' ? undefined : seconds,
    transition: after - detected,
    detected,
    manual,
    total: seconds + after + manual,
  };
}

function sharedTimes({ routine }: Workout, timeline: Timeline) {
  const { splits, whole, seconds } = breakDown(routine, timeline);
  const lines = whole ? [whole] : splits.flatMap(linesOf);
  const manual = apportion(seconds.manual, lines.map(manualMsOf));
  return lines.map((line, index) => timesOf(line, manual[index] ?? 0));
}

const shownSeconds = (ms: number | undefined) => (ms === undefined ? undefined : wholeSeconds(ms));

/** Each person's rows add up to the totals of their timeline, from their own start. */
export function csvRowsOf(workout: Workout): CsvRow[] {
  const { routine, participants } = workout;
  const { timelines, values } = resultOf(workout);
  const groupResults = participants.length > 1 ? personResults(workout) : [];
  const columns = new Map(routine.exercises.map((exercise, column) => [exercise, column]));

  return timelines.flatMap(timeline => {
    const shared = sharedTimes(workout, timeline);
    const members = participants.filter(({ id }) => timeline.participantIds.includes(id));
    return members.flatMap(person => {
      const own = groupResults.find(({ participant }) => participant === person);
      const ownMs = new Map(own?.splits.map(({ split, ms }) => [split.step, ms]));
      return shared.map((line): CsvRow => {
        const { step } = line;
        const finishSeconds = shownSeconds(own?.finishMs);
        if (!step) return { line, person, finishSeconds };
        if (step.kind === 'rest') return { line, person };
        const row = values[rowKey({ round: step.round, participantId: person.id })];
        const isLast = !step.skipped && isFinalStep(routine, step);
        return {
          line,
          person,
          value: row?.[columns.get(step.exercise) ?? -1] ?? undefined,
          ownSeconds: members.length > 1 ? shownSeconds(ownMs.get(step)) : undefined,
          finishSeconds: isLast ? finishSeconds : undefined,
        };
      });
    });
  });
}
