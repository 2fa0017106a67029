import type { Session } from '@tracker/core/formats/schemas';
import type { LaneProgress } from '@tracker/core/live/lane';
import type { Progress } from '@tracker/core/live/progress';
import type { Span } from '@tracker/core/live/spans';
import { create } from 'zustand';

/** `lane` and its open span stand for the workout. */
export type Live = { session: Session; progress: Progress; lane: LaneProgress; open: Span };

export type Completion = {
  workoutId: string;
  frozeTemplate: boolean;
  /** For as long as the completing tap can be taken back. */
  reopening?: { session: Session; untilAt: number };
};

type LiveState = {
  /** Changes only with a tap, a key or an automatic switch, never with the clock. */
  live?: Live;
  /** The last state of the workout that has just ended. */
  ended?: Live;
  /** How the last live workout ended, unless it was aborted. */
  completion?: Completion;
};

/** Only the live runner writes this. */
export const useLive = create<LiveState>(() => ({}));
