import type { Routine } from '../formats/schemas';
import { isFinalStep, plannedMs, stepAfter, type Step } from '../plan/steps';
import type { TimeRange } from '../seconds';

/** `at` counts from Start; `clock` is `at` less the manual pauses before it. */
export type Moment = { at: number; clock: number };

/** A transition or sheet carries the step that it follows; a pre-start, the first step. */
export type Span = {
  kind: 'preStart' | 'phase' | 'transition' | 'sheet';
  step: Step;
  start: Moment;
  /** Of a pre-start, or of the wait for an EMOM's clock, which is a transition. */
  lengthMs?: number;
  /** The split of each person who is marked. */
  marks: Record<string, number>;
  /** Finish opened this sheet, so nothing follows it. */
  isLastSheet?: true;
};

/** Which span it is, whatever happens in it. */
export type Stage = Pick<Span, 'kind' | 'step' | 'isLastSheet'>;

export type ClosedSpan = Span & { end: Moment; cut?: true };

export type Progress = {
  closed: ClosedSpan[];
  /** Absent once the workout is complete. */
  open?: Span;
  /** Where total time starts. Absent during the pre-start. */
  origin?: Moment;
  pauses: TimeRange[];
  pausedMs: number;
  pause?: { at: number; recovered: boolean };
  /** Of the latest advance, by a tap or by itself. */
  advancedAt: number;
  /** There is a tap to take back, and no automatic switch since. */
  canUndo: boolean;
  /** At their own pace, where each participant stands. The rest is then that of one who is still under way. */
  lanes?: Progress[];
};

export type Pausing = { pause?: { at: number }; pausedMs: number };

export function clockAt({ pause, pausedMs }: Pausing, at: number): number {
  return (pause?.at ?? at) - pausedMs;
}

/** The total clock at the end of the last span that is closed. */
export function netMsOf({ closed, origin }: Progress): number {
  return (closed.at(-1)?.end.clock ?? 0) - (origin?.clock ?? 0);
}

export function isExercise({ kind, step }: Span): boolean {
  return kind === 'phase' && step.kind !== 'rest';
}

/** The time after which a span ends by itself. */
export function durationOf(span: Span): number | undefined {
  return span.lengthMs ?? span.step.durationMs;
}

/** What its clock counts down from: its duration, or a target in seconds, which ends nothing. */
export function countdownOf(span: Span): number | undefined {
  const { target } = span.step;
  const isTimed = span.kind === 'phase' && target?.unit === 'seconds';
  return durationOf(span) ?? (isTimed ? Math.ceil(target.value) * 1000 : undefined);
}

/** The planned time from the start of a span to the end of a countdown workout; a pre-start is no part of it. */
export function plannedMsFrom(routine: Routine, { kind, step, lengthMs = 0 }: Span): number {
  return kind === 'transition'
    ? lengthMs + plannedMs(routine, step.index + 1)
    : plannedMs(routine, step.index);
}

export const nextToStart = ({ lanes }: Progress) =>
  lanes?.find(lane => lane.open?.kind === 'preStart');

/** When the open span will end by itself, if it will. */
export function deadlineOf(progress: Progress): number | undefined {
  const { open, pause, pausedMs } = nextToStart(progress) ?? progress;
  if (!open || pause) return undefined;
  const duration = durationOf(open);
  return duration === undefined ? undefined : open.start.clock + duration + pausedMs;
}

export function upcomingStep(routine: Routine, span: Stage): Step | undefined {
  if (span.isLastSheet) return undefined;
  return span.kind === 'preStart' ? span.step : stepAfter(routine, span.step);
}

/** Whether ending the workout now would leave an exercise unfinished. A countdown is finished only at 0. */
export function wouldCut(routine: Routine, span: Span): boolean {
  return isExercise(span) && (!isFinalStep(routine, span.step) || durationOf(span) !== undefined);
}
