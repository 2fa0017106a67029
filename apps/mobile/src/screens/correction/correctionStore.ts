import type { SavedCorrection } from '@tracker/core/formats/draftSchemas';
import type { Workout } from '@tracker/core/formats/schemas';
import { stepWithId } from '@tracker/core/plan/steps';
import { breakdownOf } from '@tracker/core/record/breakdown';
import { readCorrection, withTypedField } from '@tracker/core/record/correction';
import {
  peopleToCorrect,
  startCorrection,
  type CorrectionDraft,
} from '@tracker/core/record/correctionDraft';
import type { Result } from '@tracker/core/results/result';
import { createResultForm } from '@/components/form/resultForm';
import type { Inputs } from '@/hooks/useInputs';

export type CorrectionStore = ReturnType<typeof createCorrectionStore>;

function draftFromKept(
  fresh: CorrectionDraft,
  { settled, typed, cuts, missedTap }: SavedCorrection,
): CorrectionDraft {
  const step = stepWithId(fresh.workout.routine, missedTap?.stepId);
  return {
    ...fresh,
    workout: { ...fresh.workout, ...settled },
    typed,
    cuts,
    missedTap: missedTap && step && { step, of: missedTap.of },
  };
}

export function createCorrectionStore(
  result: Result,
  kept: SavedCorrection | undefined,
  inputs: Inputs,
) {
  const { workoutId, personId, workout, lane } = result;
  const fresh = startCorrection(result, Date.now());
  const rules = { read: readCorrection, withText: withTypedField };
  return {
    ...createResultForm(fresh, kept && draftFromKept(fresh, kept), rules, inputs),
    /** What is being corrected. Its plan never changes. */
    workout,
    people: peopleToCorrect(result),
    /** The times of the lane that is being corrected. */
    timesIn: (version: Workout) => breakdownOf(version, lane),
    contentOf: ({ draft }: { draft: CorrectionDraft }): SavedCorrection => ({
      workoutId,
      personId,
      settled: draft.workout === workout ? undefined : draft.workout,
      typed: draft.typed,
      cuts: draft.cuts,
      missedTap: draft.missedTap && { stepId: draft.missedTap.step.id, of: draft.missedTap.of },
    }),
  };
}
