import { isSame } from '../collections';
import type { Log, Phase, Routine, TimedLane, Workout } from '../formats/schemas';
import { hashOf } from '../hash';
import { rowKey } from '../live/roundValues';
import { peopleOf } from '../plan/people';
import { valueColumnCount } from '../plan/reports';
import { asksForValues, hasScore, roundsOf } from '../plan/routine';
import { stepsOf } from '../plan/steps';

/** Each thing in a workout that can be changed by itself. */
export type Cells = ReadonlyMap<string, unknown>;

type Visit = <Value>(cell: string, value: Value) => Value;

const present = <Value>(entries: (readonly [string, Value | undefined])[]) =>
  entries.filter((entry): entry is [string, Value] => entry[1] !== undefined);

function visitLane(
  lane: TimedLane,
  index: number,
  routine: Routine,
  personIds: readonly string[],
  visit: Visit,
): TimedLane {
  const byStep = new Map(lane.phases.map(phase => [phase.stepId, phase]));
  const phases = stepsOf(routine).flatMap(({ id: stepId }): Phase | [] => {
    const [cell, phase] = [`${index} ${stepId}`, byStep.get(stepId)];
    const time = visit(
      `${cell} time`,
      phase && {
        ms: phase.ms,
        pauses: phase.pauses,
        isSkipped: phase.isSkipped,
        isCapped: phase.isCapped,
      },
    );
    const cut = visit(`${cell} cut`, phase?.cut);
    const transition = visit(`${cell} transition`, phase?.transition);
    const marks = present(
      personIds.map(id => [id, visit(`${cell} mark/${id}`, phase?.marks?.[id])]),
    );
    return time
      ? {
          stepId,
          ...time,
          cut,
          transition,
          marks: marks.length > 0 ? Object.fromEntries(marks) : undefined,
        }
      : [];
  });
  return { ...lane, people: visit(`${index} people`, lane.people), phases };
}

/** The workout with whatever `visit` gives for each cell. */
export function visitCells(workout: Workout, personIds: readonly string[], visit: Visit): Workout {
  const { routine, recorded, correction: log = recorded } = workout;
  const rowKeys = Array.from(
    { length: asksForValues(routine) || hasScore(routine) ? roundsOf(routine) : 0 },
    (_, index) => personIds.map(participantId => rowKey({ round: index + 1, participantId })),
  );
  const rows = rowKeys.flat().map(key => {
    const row = Array.from({ length: valueColumnCount(routine) }, (_, column) =>
      visit(`value ${column} ${key}`, log.values[key]?.[column] ?? null),
    );
    return [key, row.some(value => value !== null) ? row : undefined] as const;
  });
  const correction: Log = {
    ...log,
    name: visit('name', log.name),
    startedAt: visit('start', log.startedAt),
    officialSeconds: visit('finish', log.officialSeconds),
    lanes: log.lanes.map((lane, index) => visitLane(lane, index, routine, personIds, visit)),
    values: Object.fromEntries(present(rows)),
  };
  return {
    ...workout,
    routine: workout.isEntered ? visit('division', routine) : routine,
    note: visit('note', workout.note),
    correction: isSame(correction, recorded) ? undefined : correction,
  };
}

/** It fits any times. */
export const isDetail = (cell: string) => ['name', 'start', 'division', 'note'].includes(cell);

/** Under an official finish time, the transitions follow from the splits. */
export const isDerived = ({ recorded, correction = recorded }: Workout, cell: string) =>
  correction.officialSeconds !== undefined && cell.endsWith(' transition');

function cellsOf(workout: Workout, personIds: readonly string[]): Cells {
  const cells = new Map<string, unknown>();
  visitCells(workout, personIds, (cell, value) => {
    cells.set(cell, value);
    return value;
  });
  return cells;
}

export function personIdsIn(...workouts: Workout[]): string[] {
  const logs = workouts.flatMap(({ recorded, correction = recorded }) => [recorded, correction]);
  return [...new Set(logs.flatMap(({ lanes }) => peopleOf(lanes).map(({ id }) => id)))];
}

/** For each cell, the edits that led to its value. A change from before edits had ids is known by that value. */
export function trailsOf(workout: Workout, personIds: readonly string[]) {
  const now = cellsOf(workout, personIds);
  const first = cellsOf({ ...workout, correction: undefined, note: undefined }, personIds);
  return {
    now,
    trailOf: (cell: string): string[] =>
      workout.edits?.[cell] ??
      (isSame(now.get(cell), first.get(cell)) ? [] : [hashOf(JSON.stringify([now.get(cell)]))]),
  };
}
