import { sum } from '../collections';
import type { GoalDraft } from '../formats/draftSchemas';
import type { Goal, Routine } from '../formats/schemas';
import { createForm, type FormReading } from '../input/form';
import { isBlank, type Reading } from '../input/text';
import { readPositiveTime, readTime } from '../input/time';
import { LIMITS } from '../limits';
import { ownSeconds, segmentsOf, typicalSeconds, type Segment } from '../plan/goal';
import { formatSeconds } from '../seconds';

export const goalField = (segment: Pick<Segment, 'id'>) => `goal.${segment.id}`;

export function goalDraftFrom(goal: Goal | undefined): GoalDraft {
  const splits = Object.entries(goal?.ownSplits ?? {}).map(
    ([id, { seconds, scale }]) => [id, { time: formatSeconds(seconds), scale }] as const,
  );
  return {
    time: goal?.seconds ? formatSeconds(goal.seconds) : '',
    field: goal?.field,
    raceDay: goal?.raceDay,
    ownSplits: Object.fromEntries(splits),
  };
}

/** A blank split goes back to the plan's. */
export function withOwnSplit(draft: GoalDraft, { id, scale }: Segment, time: string): GoalDraft {
  return { ...draft, ownSplits: { ...draft.ownSplits, [id]: { time, scale } } };
}

function readGoalTime(typed: string): Reading<number> {
  const { value, problem } = readTime(typed);
  const { min, max } = LIMITS.goalSeconds;
  if (problem && problem.code !== 'overLongest') return { problem };
  return value !== undefined && value >= min && value <= max
    ? { value }
    : { problem: { code: 'noRaceTime' } };
}

/** The others must keep at least half of their usual time, and one must be left to take up the difference. */
function leavesRoom(routine: Routine, goal: Goal, fullSeconds: number): boolean {
  const typical = typicalSeconds(routine, goal.field, fullSeconds);
  const own = ownSeconds(routine, goal);
  const open = sum(typical.filter((_, index) => own[index] === undefined));
  const left = Math.round(sum(typical)) - sum(own.map(seconds => seconds ?? 0));
  return open > 0 ? left >= open / 2 : left === 0;
}

/** Problems are keyed `goal` or by `goalField`. Splits set by hand last only as long as there is a time. */
export function readGoal(draft: GoalDraft, routine: Routine): FormReading<Goal> {
  const form = createForm();
  const seconds = isBlank(draft.time) ? undefined : form.take('goal', readGoalTime(draft.time));
  const goal: Goal = { seconds, field: draft.field, raceDay: draft.raceDay, ownSplits: {} };
  if (seconds === undefined) return form.close(goal);

  for (const segment of segmentsOf(routine)) {
    const typed = draft.ownSplits[segment.id];
    if (!typed || isBlank(typed.time)) continue;
    const reading = (segment.of === 'phase' ? readPositiveTime : readTime)(typed.time);
    // A segment that has fallen away has no field to show a problem at.
    const own = segment.scale > 0 ? form.take(goalField(segment), reading) : reading.value;
    if (own !== undefined) goal.ownSplits[segment.id] = { seconds: own, scale: typed.scale };
  }
  if (!leavesRoom(routine, goal, seconds)) {
    const own = ownSeconds(routine, goal);
    segmentsOf(routine)
      .filter((_, index) => own[index] !== undefined)
      .forEach(segment => form.refuse(goalField(segment), { code: 'noRoom' }));
  }
  return form.close(goal);
}
