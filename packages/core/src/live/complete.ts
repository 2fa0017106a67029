import type { Pause, Phase, Routine, Session, TimeRange, Workout } from '../model';
import { stepAfter, stepsOf, type Step } from '../plan/steps';
import type { ClosedSpan, Progress } from './progress';
import { roundValuesOf } from './roundValues';

const LONGEST_ACTIVE_TRANSITION_MS = 10_000;

function phaseOf(step: Step, range: TimeRange): Phase {
  const { kind, exercise, round, target } = step;
  return {
    ...range,
    kind,
    exerciseId: exercise.id,
    round,
    ...(target && { scaledTarget: target.value }),
  };
}

function skippedAfter(routine: Routine, step: Step | undefined, atMs: number): Phase[] {
  return stepsOf(routine)
    .slice((step?.index ?? -1) + 1, stepAfter(routine, step)?.index)
    .map(skipped => phaseOf(skipped, { startMs: atMs, endMs: atMs }));
}

function phasesOf(routine: Routine, span: ClosedSpan, originAt: number): Phase[] {
  const { step } = span;
  const range = { startMs: span.start.at - originAt, endMs: span.end.at - originAt };
  if (span.kind !== 'phase')
    return [{ ...range, kind: 'transition', exerciseId: step.exercise.id, round: step.round }];
  const phase = phaseOf(step, range);
  const ends = Object.entries(span.marks).map(([id, mark]) => [id, mark.at - originAt] as const);
  if (ends.length > 0) phase.participantEnds = Object.fromEntries(ends);
  if (span.cut) phase.cut = true;
  return [phase, ...skippedAfter(routine, step, range.endMs)];
}

function isDetectedPause({ kind, start, end }: ClosedSpan): boolean {
  return (
    kind === 'sheet' ||
    (kind === 'transition' && end.clock - start.clock > LONGEST_ACTIVE_TRANSITION_MS)
  );
}

/** The pieces of a span around its manual pauses, so that no instant is in two pauses. */
function unpausedPieces({ start, end }: ClosedSpan, manual: readonly TimeRange[]): TimeRange[] {
  const pieces: TimeRange[] = [];
  let startMs = start.at;
  for (const pause of manual) {
    if (pause.startMs < start.at || pause.endMs > end.at) continue;
    pieces.push({ startMs, endMs: pause.startMs });
    startMs = pause.endMs;
  }
  return [...pieces, { startMs, endMs: end.at }];
}

function pausesOf({ closed, pauses }: Progress, originAt: number): Pause[] {
  const ofType = (type: Pause['type'], ranges: TimeRange[]) =>
    ranges.map(({ startMs, endMs }) => ({
      type,
      startMs: startMs - originAt,
      endMs: endMs - originAt,
    }));
  const detected = closed.filter(isDetectedPause).flatMap(span => unpausedPieces(span, pauses));
  return [...ofType('manual', pauses), ...ofType('detected', detected)]
    .filter(({ startMs, endMs }) => startMs >= 0 && endMs > startMs)
    .sort((a, b) => a.startMs - b.startMs);
}

/** The record of a session whose progress has no open span left. */
export function completeSession(session: Session, progress: Progress): Workout {
  const { id, templateId, routine, participants } = session;
  const originAt = progress.origin?.at ?? 0;
  const last = progress.closed.at(-1);
  const instant = (at: number) => new Date(Date.parse(session.startedAt) + at).toISOString();
  return {
    id,
    ...(templateId && { templateId }),
    routine,
    participants,
    startedAt: instant(originAt),
    endedAt: instant(last?.end.at ?? originAt),
    phases: [
      ...skippedAfter(routine, undefined, 0),
      ...progress.closed.flatMap(span => phasesOf(routine, span, originAt)),
    ],
    pauses: pausesOf(progress, originAt),
    roundValues: routine.mode === 'circuit' ? roundValuesOf(session, last?.step.round ?? 0) : [],
  };
}
