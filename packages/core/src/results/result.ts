import { derivedFrom, groupBy, isSame, minBy, sum } from '../collections';
import type {
  LocalStart,
  Person,
  Phase,
  Plan,
  Routine,
  SplitPlan,
  Target,
  Template,
  TimedLane,
  Workout,
} from '../formats/schemas';
import { valueIn } from '../live/roundValues';
import { hasPerson, peopleOf } from '../plan/people';
import { isRace } from '../plan/race';
import { reportsOf } from '../plan/reports';
import { isShortOfTime, stepsOf, stepWithId, type Step } from '../plan/steps';
import { followsTemplate } from '../plan/template';
import {
  breakDown,
  breakdownOf,
  endedEarly,
  extentOf,
  type Breakdown,
  type Extent,
  type Split,
} from '../record/breakdown';
import { isCorrected, logOf } from '../record/revision';
import { pausedMsOf } from '../record/stretches';
import { wholeSeconds } from '../seconds';
import { scoreOf, type Outcome, type Score } from './score';

/** Without a person it is the workout as a whole. */
export type Address = { workoutId: string; personId?: string };

/** What one person or team did in a workout. Every screen reads its figures from here. */
export type Result = Address &
  LocalStart &
  Extent & {
    /**
     * `own`: the lane was theirs alone. `marked`: they shared its phases, and waited for others.
     * `class`: several results together, which is nobody's.
     */
    kind: 'own' | 'marked' | 'class';
    workout: Workout;
    name: string;
    people: Person[];
    /** Its place among the workout's lanes. None for a class of several lanes. */
    lane: number | undefined;
    /** The time that counts. Someone who did not finish has one only if they trained alone. */
    ms: number | undefined;
    /** It takes the place of the time. A class has none. */
    score?: Score;
    /** Of their lane, up to their finish. */
    breakdown: Breakdown;
    /** Their own time for each step. None where only the finish was timed. */
    splits: Split[];
    splitPlan?: SplitPlan;
    isCorrected: boolean;
    isConfirmed: boolean;
  };

/** Done in full, so that it can be set against others. */
export function isComplete<Figures extends Extent & Outcome>(
  figures: Figures,
): figures is Figures & { ms: number } {
  return figures.ms !== undefined && !endedEarly(figures) && !figures.score?.isMissing;
}

/** From the first lane's start to this one's, pauses included. */
export const waitMsOf = ({ wait }: TimedLane) => (wait ? wait.ms + pausedMsOf(wait) : 0);

/** That of the last exercise that counts, unless the workout was stopped in it or before. */
function finishingPhase(routine: Routine, { phases }: TimedLane): Phase | undefined {
  const stepId = stepsOf(routine).find(({ isFinal }) => isFinal)?.id;
  return phases.findLast(phase => phase.stepId === stepId && !phase.cut);
}

const extentIn = ({ reached, planned, cause }: Extent): Extent => ({ reached, planned, cause });

function laneResult(workout: Workout, lane: TimedLane, index: number): Result {
  const { name, startedAt, utcOffsetMin, lanes } = logOf(workout);
  const breakdown = breakdownOf(workout, index);
  return {
    kind: 'own',
    workoutId: workout.id,
    workout,
    name,
    startedAt: new Date(Date.parse(startedAt) + waitMsOf(lane)).toISOString(),
    utcOffsetMin,
    people: lane.people,
    lane: index,
    ms: breakdown.ms.counted,
    score: scoreOf(workout, breakdown.splits, lane.people[0]?.id ?? ''),
    ...extentIn(breakdown),
    breakdown,
    splits: breakdown.splits.filter(({ step }) => step.kind !== 'whole'),
    splitPlan: lane.splitPlan ?? workout.splitPlan,
    // The name and the date are a class's, and no correction of one lane.
    isCorrected:
      lanes.length > 1 ? !isSame(lane, workout.recorded.lanes[index]) : isCorrected(workout),
    isConfirmed: workout.confirmedLanes?.includes(index) ?? false,
  };
}

function markedSplit(split: Split, personId: string): Split {
  const { step, part, marks } = split;
  const ms = marks?.[personId];
  if (!part || split.status === 'skipped' || (ms === undefined && step.durationMs !== undefined))
    return split;
  if (ms === undefined) return { ...split, status: 'unmarked', ms: 0, seconds: 0 };
  return {
    ...split,
    status: isShortOfTime(step, ms) ? 'cut' : 'done',
    ms,
    seconds: wholeSeconds(ms),
  };
}

function markedResult(shared: Result, lane: TimedLane, person: Person): Result {
  const { routine } = shared.workout;
  const last = finishingPhase(routine, lane);
  // What ends by itself needs no mark.
  const ms =
    last?.marks?.[person.id] ??
    (stepWithId(routine, last?.stepId)?.durationMs ? last?.ms : undefined);
  const own =
    last && ms !== undefined
      ? breakDown(routine, [
          ...lane.phases.slice(0, lane.phases.indexOf(last)),
          {
            ...last,
            ms,
            pauses: last.pauses?.filter(({ afterMs }) => afterMs < ms),
            transition: undefined,
          },
        ])
      : undefined;
  const breakdown = own ?? shared.breakdown;
  const splits = breakdown.splits.map(split => markedSplit(split, person.id));
  return {
    ...shared,
    kind: 'marked',
    personId: person.id,
    people: [person],
    ms: own?.ms.counted,
    ...extentIn(minBy([breakdown, extentOf(splits)], ({ reached }) => reached) ?? breakdown),
    breakdown,
    splits,
  };
}

/** Each has a score of their own. The rounds are the group's, unless anybody was marked. */
function scoredResult(shared: Result, hasMarks: boolean, person: Person): Result {
  const splits = hasMarks
    ? shared.splits.map(split => markedSplit(split, person.id))
    : shared.splits;
  return {
    ...shared,
    kind: 'marked',
    personId: person.id,
    people: [person],
    splits,
    score: scoreOf(shared.workout, splits, person.id),
  };
}

/** It lasts from the first start to the last finish, and got as far as its furthest. */
function classOfLanes(first: Result, parts: readonly Result[]): Result {
  const { workout } = first;
  const { lanes } = logOf(workout);
  const last = minBy(
    lanes,
    lane => -waitMsOf(lane) - breakdownOf(workout, lanes.indexOf(lane)).ms.total,
  );
  const breakdown = breakDown(workout.routine, last?.phases ?? [], last?.wait);
  return {
    ...first,
    kind: 'class',
    people: peopleOf(lanes),
    lane: undefined,
    ms: breakdown.ms.counted,
    score: undefined,
    ...extentIn(minBy(parts, ({ reached }) => -reached) ?? first),
    breakdown,
    splits: [],
    splitPlan: undefined,
    isCorrected: isCorrected(workout),
  };
}

/** People who finished with Next alone did it together, and have one result. */
function resultsInLane(shared: Result, lane: TimedLane): Result[] {
  const { people, phases } = lane;
  const hasMarks = phases.some(({ marks }) => marks);
  const asRecorded = shared.workout.recorded.lanes[shared.lane ?? 0] ?? lane;
  const isGroup = people.length > 1 || (hasMarks && asRecorded.people.length > 1);
  if (isGroup && shared.score) return people.map(person => scoredResult(shared, hasMarks, person));
  const isFinished = (shared.score ?? finishingPhase(shared.workout.routine, lane)) !== undefined;
  if (isGroup && (!isFinished || hasMarks))
    return people.map(person => markedResult(shared, lane, person));
  return [{ ...shared, personId: people[0]?.id, ms: isFinished ? shared.ms : undefined }];
}

const allOf = derivedFrom((workout: Workout): { whole: Result; parts: Result[] } => {
  const lanes = logOf(workout).lanes.map((lane, index) => ({
    lane,
    result: laneResult(workout, lane, index),
  }));
  const parts = lanes.flatMap(({ lane, result }) => resultsInLane(result, lane));
  const first = lanes[0]?.result;
  if (!first) throw new Error('A workout has at least one lane');
  // The last one left of a class keeps their marks.
  if (parts.length === 1)
    return {
      whole: { ...(parts.find(({ kind }) => kind === 'marked') ?? first), personId: undefined },
      parts: [],
    };
  return {
    whole:
      lanes.length > 1 ? classOfLanes(first, parts) : { ...first, kind: 'class', score: undefined },
    parts,
  };
});

/** The results in a class. None where the workout is one result. */
export const resultsInClass = (workout: Workout) => allOf(workout).parts;

export function resultOf(workout: Workout, personId?: string): Result {
  const { whole, parts } = allOf(workout);
  return parts.find(({ people }) => hasPerson(people, personId)) ?? whole;
}

/** Why the time that counts is not the total. */
export function reasonsOf({ ms, score, breakdown: { seconds } }: Result) {
  if (ms === undefined || score) return [];
  const { manual, sheet, counted, uncounted, net } = seconds;
  const amounts = {
    manual,
    sheet,
    warmUp: uncounted - sheet,
    skippedRest: counted - (net - uncounted),
  };
  return (['manual', 'sheet', 'warmUp', 'skippedRest'] as const).flatMap(reason =>
    amounts[reason] > 0 ? { reason, seconds: amounts[reason] } : [],
  );
}

/** What doing it again starts. That counts towards its template, also one that was saved from it since. */
export function repeatOf(
  { workout, name, splitPlan }: Result,
  templates: readonly Template[],
): Omit<Plan, 'lanes'> {
  const { templateId, routine } = workout;
  const template =
    templates.find(({ id }) => id === templateId) ??
    templates.find(other =>
      [routine, { ...routine, name }].some(done => followsTemplate(done, other)),
    );
  return {
    name,
    templateId: template?.id ?? templateId,
    routine: { ...routine, name: template?.routine.name ?? routine.name },
    splitPlan: splitPlan ?? workout.splitPlan,
  };
}

/** What shared phases took beyond someone's own splits. */
export const secondsWithGroup = ({ splits }: Result) =>
  sum(splits.map(({ part, seconds }) => (part?.seconds ?? 0) - seconds));

/** Only then are they a gain or a loss. In a race, one on either side of each station is enough. */
export const hasAllTransitions = derivedFrom(({ splits, workout }: Result): boolean => {
  const toDo = splits.filter(
    ({ step }) =>
      !step.skipped &&
      !step.block.role &&
      step.followUp &&
      splits[step.index + 1]?.step.kind !== 'rest',
  );
  const legs = groupBy(toDo, ({ step }) =>
    isRace(workout.routine) ? Math.floor(step.index / 2) : step.index,
  );
  const followed = [...legs.values()].slice(0, -1);
  return (
    followed.length > 0 &&
    followed.every(leg => leg.some(({ transition }) => transition?.kind === 'transition'))
  );
});

/** What was reported for a max exercise. */
export function amountIn(
  { workout, score, people: [person] }: Result,
  step: Step,
): Target | undefined {
  const unit = step.item.maxUnit;
  const report =
    score && unit && reportsOf(workout.routine, step).find(({ kind }) => kind === 'max');
  const value =
    report && person && valueIn(logOf(workout).values, { ...report, participantId: person.id });
  return unit && value !== undefined ? { value, unit } : undefined;
}
