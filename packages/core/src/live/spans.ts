import type { Routine } from '../formats/schemas';
import { fixedLengthMs, plannedMsAfter } from '../plan/length';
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
  /** On the clock: when its block's cap falls, and when the next start by the clock is. Either ends it too. */
  capClock?: number;
  windowClock?: number;
  /** The split of each person who is marked. */
  marks: Readonly<Record<string, number>>;
  /** Finish opened this sheet, so nothing follows it. */
  isLastSheet?: true;
};

/** They form a chain, so that closing one more copies none. */
export type ClosedSpan = Span & {
  end: Moment;
  /** The lane's time up to its end, as it counts for the result. */
  countedMs: number;
  cut?: true;
  isSkipped?: true;
  isCapped?: true;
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

/** When it ends by itself, if no tap comes first. */
export const dueClockOf = (span: Span | undefined) =>
  span
    ? Math.min(
        span.start.clock + (span.lengthMs ?? Infinity),
        span.capClock ?? Infinity,
        span.windowClock ?? Infinity,
      )
    : Infinity;

/** What Live counts down to beside the phase's own clock, from the start of this span. */
export function horizonOf(
  routine: Routine,
  span: Span,
): { kind: 'cap' | 'window' | 'end'; ms: number } | undefined {
  const { kind, step, start, lengthMs, capClock, windowClock } = span;
  if (windowClock !== undefined && lengthMs === undefined)
    return { kind: 'window', ms: windowClock - start.clock };
  if (capClock !== undefined) return { kind: 'cap', ms: capClock - start.clock };
  const afterMs = plannedMsAfter(routine)[step.index];
  if (afterMs === undefined) return undefined;
  const ownMs = windowClock === undefined ? (lengthMs ?? 0) : windowClock - start.clock;
  return { kind: 'end', ms: kind === 'preStart' ? (fixedLengthMs(routine) ?? 0) : ownMs + afterMs };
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
