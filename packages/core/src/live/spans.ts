import type { Routine } from '../formats/schemas';
import { isRest } from '../plan/routine';
import { stepAfter, type Step } from '../plan/steps';

/** `at` counts from Start; `clock` is `at` less the manual pauses before it. */
export type Moment = { at: number; clock: number };

/** A transition or sheet carries the step that it follows; a pre-start, the first step. */
export type Span = {
  kind: 'preStart' | 'phase' | 'transition' | 'sheet';
  step: Step;
  start: Moment;
  /** After this it ends by itself. */
  lengthMs?: number;
  /** The split of each person who is marked. */
  marks: Readonly<Record<string, number>>;
  /** Finish opened this sheet, so nothing follows it. */
  isLastSheet?: true;
};

/** They form a chain, so that closing one more copies none. */
export type ClosedSpan = Span & {
  end: Moment;
  /** The lane's time up to its end, without value sheets. */
  countedMs: number;
  cut?: true;
  previous?: ClosedSpan;
};

export type Pausing = { pause?: { at: number }; pausedMs: number };

export function clockAt({ pause, pausedMs }: Pausing, at: number): number {
  return (pause?.at ?? at) - pausedMs;
}

export const msOfSpan = ({ start, end }: Pick<ClosedSpan, 'start' | 'end'>) =>
  end.clock - start.clock;

export function isExercise({ kind, step }: Pick<Span, 'kind' | 'step'>): boolean {
  return kind === 'phase' && !isRest(step);
}

/** From `last` backwards, at most `most` of those that match. */
export function spansBackFrom(
  last: ClosedSpan | undefined,
  matches: (span: ClosedSpan) => boolean = () => true,
  most = Infinity,
): ClosedSpan[] {
  const spans: ClosedSpan[] = [];
  for (let span = last; span && spans.length < most; span = span.previous)
    if (matches(span)) spans.push(span);
  return spans;
}

/** What its clock counts down from: its length, or a target in seconds, which ends nothing. */
export const countdownOf = ({ kind, step, lengthMs }: Span) =>
  lengthMs ?? (kind === 'phase' ? step.holdMs : undefined);

/** From the start of a span to the end of a workout of fixed length; a pre-start is no part of it. */
export function plannedMsFrom(fullMs: number, { kind, step, lengthMs = 0 }: Span): number {
  return kind === 'preStart' ? fullMs : fullMs - step.dueMs - (step.durationMs ?? 0) + lengthMs;
}

/** A rest that only takes what is left is not announced. */
export function upcomingStep(
  routine: Routine,
  span: Pick<Span, 'kind' | 'step' | 'isLastSheet'>,
): Step | undefined {
  if (span.isLastSheet) return undefined;
  const next = span.kind === 'preStart' ? span.step : stepAfter(routine, span.step);
  return next?.durationMs === 0 ? stepAfter(routine, next) : next;
}

/** Whether Next would complete the workout. */
export const isLastSpan = (routine: Routine, span: Span) =>
  span.step.followUp !== 'sheet' && !upcomingStep(routine, span);

/** Whether ending the workout now is sure to leave an exercise unfinished. A countdown is finished only at 0. */
export const wouldCut = (span: Span) =>
  isExercise(span) && (!span.step.isFinal || span.lengthMs !== undefined);
