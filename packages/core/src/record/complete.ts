import type { Phase, Result, Session, Stretch, Timeline, Workout } from '../formats/schemas';
import type { ClosedSpan, Progress } from '../live/spans';
import { roundValuesOf } from '../live/roundValues';
import type { TimeRange } from '../seconds';

function stretchOf(
  { start, end }: Pick<ClosedSpan, 'start' | 'end'>,
  allPauses: readonly TimeRange[],
): Stretch {
  let pausedMs = 0;
  const pauses = allPauses
    .filter(({ startMs, endMs }) => start.at <= startMs && startMs < endMs && endMs <= end.at)
    .map(({ startMs, endMs }) => {
      const afterMs = startMs - start.at - pausedMs;
      pausedMs += endMs - startMs;
      return { afterMs, ms: endMs - startMs };
    });
  return { ms: end.clock - start.clock, ...(pauses.length > 0 && { pauses }) };
}

function phasesOf({ closed, pauses }: Progress): Phase[] {
  const phases: Phase[] = [];
  for (const span of closed) {
    const { kind, step, marks, cut } = span;
    const stretch = stretchOf(span, pauses);
    const previous = phases.at(-1);
    if (kind === 'phase')
      phases.push({
        stepId: step.id,
        ...stretch,
        ...(Object.keys(marks).length > 0 && { marks }),
        ...(cut && { cut }),
      });
    else if (previous && span.end.at > span.start.at) previous.transition = stretch;
  }
  return phases;
}

function timelinesOf({ participants, ownPace }: Session, progress: Progress): Result['timelines'] {
  const ids = participants.map(({ id }) => id);
  const [first, ...others] = (progress.lanes ?? []).map((lane, place): Timeline => {
    const [start, end] = [progress.origin, lane.origin ?? lane.closed.at(-1)?.end];
    return {
      participantIds: ids.slice(place, place + 1),
      ...(start && end && end.at > start.at && { wait: stretchOf({ start, end }, lane.pauses) }),
      phases: phasesOf(lane),
      ...(ownPace?.isFinishOnly && { isUnsplit: true }),
    };
  });
  return first ? [first, ...others] : [{ participantIds: ids, phases: phasesOf(progress) }];
}

/** The record of a session whose progress has no open span left. */
export function completeSession(session: Session, progress: Progress): Workout {
  const { id, templateId, routine, participants, splitPlan, ownPace, utcOffsetMin } = session;
  const last = progress.closed.at(-1);
  const instant = (at = 0) => new Date(Date.parse(session.startedAt) + at).toISOString();
  return {
    id,
    ...(templateId && { templateId }),
    routine,
    participants,
    ...(splitPlan && { splitPlan }),
    ...(ownPace && { ownPace }),
    recorded: {
      name: routine.name,
      startedAt: instant(progress.origin?.at),
      utcOffsetMin,
      timelines: timelinesOf(session, progress),
      values: roundValuesOf(session, last?.step.round ?? 0),
    },
    revisedAt: instant(last?.end.at),
  };
}
