import { readCorrection, startCorrection, withTypedField, type Workout } from '@tracker/core';
import { createResultForm } from '@/components/form/resultForm';
import type { Inputs } from '@/hooks/useInputs';

export type CorrectionStore = ReturnType<typeof createCorrectionStore>;

export function createCorrectionStore(workout: Workout, inputs: Inputs) {
  const rules = { read: readCorrection, withText: withTypedField };
  return {
    ...createResultForm(startCorrection(workout, Date.now()), rules, inputs),
    /** What is being corrected. Its plan never changes. */
    workout,
  };
}
