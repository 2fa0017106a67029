import type { Routine, Workout } from '../formats/schemas';
import { isRest } from '../plan/routine';
import { stepAfter, type Place, type Step } from '../plan/steps';
import { breakdownOf, LONGEST_ACTIVE_TRANSITION_MS, type Breakdown } from './breakdown';
import { logOf } from './revision';

/** The correction screen's content. A field that was not typed in keeps its milliseconds. */
export type CorrectionDraft = {
  workout: Workout;
  /** Whose times these are. Without it, only the name, the date and the note are corrected. */
  lane: number | undefined;
  /** By field: `name`, `note`, `date`, `timeOfDay`, an entered result's `transitions` and `finish` or `distance` and `sport`, or one of `FIELDS`. */
  typed: Readonly<Record<string, string>>;
  /** By step id, whether the phase was left unfinished. */
  cuts: Readonly<Record<string, boolean>>;
  /** A missed tap: this place and the next phase keep their time together, whichever is typed. */
  missedTap?: Place;
  /** No start may be moved past this. */
  wallMs: number;
};

export const FIELDS = {
  time: ({ step, of }: Place) => `${step.id} ${of}`,
  pause: ({ step, of }: Place) => `${step.id} ${of} pause`,
  split: (step: Step, personId: string) => `${step.id} split ${personId}`,
  value: (step: Step, personId: string, kind = 'value') => `${step.id} ${kind} ${personId}`,
};

export const isFieldOf = (step: Step, field: string) => field.startsWith(`${step.id} `);

export function startCorrection(
  { workout, lane }: Pick<CorrectionDraft, 'workout' | 'lane'>,
  wallMs: number,
): CorrectionDraft {
  return { workout, lane, typed: {}, cuts: {}, wallMs };
}

export const peopleToCorrect = ({
  workout,
  lane = -1,
}: Pick<CorrectionDraft, 'workout' | 'lane'>) => logOf(workout).lanes[lane]?.people ?? [];

export const partAt = ({ splits }: Breakdown, { step, of }: Place) =>
  splits[step.index]?.[of === 'phase' ? 'part' : 'transition'];

export function pausedMsIn(breakdown: Breakdown, place: Place): number {
  const part = partAt(breakdown, place);
  return part ? part.endMs - part.startMs - part.ms : 0;
}

/** Where the time of a missed tap lies: after a real transition, End phase was on time and Next was not. */
export function placeOfMissedTap({ splits }: Breakdown, step: Step): Place {
  const transitionMs = splits[step.index]?.transition?.ms ?? 0;
  return { step, of: transitionMs > LONGEST_ACTIVE_TRANSITION_MS ? 'transition' : 'phase' };
}

/** Two places that keep their sum, whichever is typed. */
export type Pair = [Place, Place];

export function pairFrom(routine: Routine, place: Place | undefined): Pair[] {
  const next = place && stepAfter(routine, place.step);
  return next ? [[place, { step: next, of: 'phase' }]] : [];
}

/** Those of a missed tap, and each exercise on the clock with its rest, unless the workout ended with it. */
export function pairsOf({ workout, lane, missedTap }: CorrectionDraft): Pair[] {
  const { splits } = breakdownOf(workout, lane);
  const pairs = pairFrom(workout.routine, missedTap);
  let rest: Step | undefined;
  for (const { step } of splits.slice(0, splits.findLastIndex(({ part }) => part) + 1).reverse()) {
    const isLastOfBlock = step.durationMs === 0 && step.index === step.section.until - 1;
    if (isRest(step) && step.fillsTime) rest = isLastOfBlock ? undefined : step;
    else if (rest?.section === step.section)
      pairs.push([
        { step, of: 'phase' },
        { step: rest, of: 'phase' },
      ]);
  }
  return pairs;
}
