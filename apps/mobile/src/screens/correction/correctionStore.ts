import { readCorrection, startCorrection, type CorrectionDraft, type Workout } from '@tracker/core';
import { createStore, useStore } from 'zustand';
import type { Inputs } from '@/hooks/useInputs';

type CorrectionState = { draft: CorrectionDraft; isEdited: boolean; wasRefused: boolean };

export type CorrectionStore = ReturnType<typeof createCorrectionStore>;

/** A store rather than screen state, so that a keystroke renders only the fields that it changes. */
export function createCorrectionStore(workout: Workout, inputs: Inputs) {
  const store = createStore<CorrectionState>(() => ({
    draft: startCorrection(workout, Date.now()),
    isEdited: false,
    wasRefused: false,
  }));
  return {
    ...store,
    inputs,
    /** What is being corrected. Its plan never changes. */
    workout,
    edit: (change: (draft: CorrectionDraft) => CorrectionDraft) =>
      store.setState(({ draft }) => ({ draft: change(draft), isEdited: true })),
  };
}

/** A part of the workout as it would be saved. */
export function usePreview<Part>(store: CorrectionStore, select: (workout: Workout) => Part): Part {
  return useStore(store, ({ draft }) => select(readCorrection(draft).preview));
}
