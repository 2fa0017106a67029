import type { Block, Phase, Session, Stretch, TimedLane, Workout } from '../formats/schemas';
import type { LaneProgress } from '../live/lane';
import type { Progress } from '../live/progress';
import { roundValuesOf } from '../live/roundValues';
import { spansBackFrom, type ClosedSpan } from '../live/spans';
import { withOpenRounds } from '../plan/routine';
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

function phasesOf({ last }: LaneProgress, { pauses }: Progress): Phase[] {
  const phases: Phase[] = [];
  for (const span of spansBackFrom(last).reverse()) {
    const { kind, step, marks, cut, isSkipped, isCapped } = span;
    const stretch = stretchOf(span, pauses);
    const previous = phases.at(-1);
    if (isSkipped)
      phases.push({ stepId: step.id, ms: 0, isSkipped, isCapped, transition: stretch });
    else if (kind === 'phase')
      phases.push({
        stepId: step.id,
        ...stretch,
        ...(Object.keys(marks).length > 0 && { marks }),
        cut,
        isCapped,
      });
    else if (previous && span.end.at > span.start.at)
      Object.assign(previous, { transition: stretch, isCapped });
  }
  return phases;
}

function timedLanes({ lanes }: Session, progress: Progress): TimedLane[] {
  const start = progress.lanes[0]?.origin;
  return lanes.map((lane, index) => {
    const own = progress.lanes[index] ?? {};
    const end = own.origin ?? own.last?.end;
    return {
      ...lane,
      ...(start &&
        end &&
        end.at > start.at && { wait: stretchOf({ start, end }, progress.pauses) }),
      phases: phasesOf(own, progress),
    };
  });
}

/** The record of a session whose progress has no open span left. */
export function completeSession(session: Session, progress: Progress): Workout {
  const { id, templateId, routine, name, note, splitPlan, utcOffsetMin } = session;
  const steps = progress.lanes.flatMap(({ last }) => spansBackFrom(last)).map(({ step }) => step);
  const roundsIn = (block: Block) =>
    steps.reduce((most, step) => (step.block === block ? Math.max(most, step.round) : most), 1);
  const startedMs = Date.parse(session.startedAt) + (progress.lanes[0]?.origin?.at ?? 0);
  return {
    id,
    templateId,
    routine: withOpenRounds(routine, roundsIn),
    splitPlan,
    note,
    recorded: {
      name,
      startedAt: new Date(startedMs).toISOString(),
      utcOffsetMin,
      lanes: timedLanes(session, progress),
      values: roundValuesOf(session, Math.max(...routine.blocks.map(roundsIn))),
    },
  };
}
