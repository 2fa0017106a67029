import { minBy } from '../collections';
import type { Person, Routine, Session, SessionEvent } from '../formats/schemas';
import { hasPerson } from '../plan/people';
import type { TimeRange } from '../seconds';
import {
  movedBack,
  movedOn,
  startLane,
  stopped,
  withLastSheet,
  withMark,
  type LaneProgress,
} from './lane';
import { clockAt, dueClockOf, type Moment } from './spans';

export type Progress = {
  lanes: readonly LaneProgress[];
  pauses: readonly TimeRange[];
  pausedMs: number;
  pause?: { at: number; recovered: boolean };
  /** The last tap and how things stood before it, unless there has been an automatic switch since. */
  undo?: { tap: SessionEvent; lanes: readonly LaneProgress[]; undo: Progress['undo'] };
  /** How things stood before the last Undo, until the next tap. */
  redo?: { lanes: readonly LaneProgress[]; undo: Progress['undo']; redo: Progress['redo'] };
};

type Marking = Extract<SessionEvent, { participantId: string }>;

/** The lane that stands for the workout: the first that is under way, or else the last to have ended. */
export function leadOf({ lanes }: Progress): LaneProgress {
  return lanes.find(({ open }) => open) ?? minBy(lanes, ({ last }) => -(last?.end.at ?? 0)) ?? {};
}

/** Absent once the workout is complete. */
export const openSpanOf = (progress: Progress) => leadOf(progress).open;

/** The lane whose span will be the next to end by itself. */
export const nextDue = ({ lanes }: Progress) =>
  minBy(
    lanes.filter(({ open }) => dueClockOf(open) < Infinity),
    ({ open }) => dueClockOf(open),
  );

/** When that will be, unless the workout is paused. */
export function deadlineOf(progress: Progress): number | undefined {
  const lane = progress.pause ? undefined : nextDue(progress);
  return lane && dueClockOf(lane.open) + progress.pausedMs;
}

/** When the clock first showed this. After an Undo, that may be before the latest pauses. */
function momentOf({ pauses }: Progress, clock: number): Moment {
  const at = pauses.reduce(
    (soFar, { startMs, endMs }) => (startMs < soFar ? soFar + endMs - startMs : soFar),
    clock,
  );
  return { at, clock };
}

/** Each boundary comes from the plan, so a late or missing tick cannot move it. */
function pastDeadlines(progress: Progress, routine: Routine, at: number): Progress {
  const isDue = (lane: LaneProgress) => dueClockOf(lane.open) <= clockAt(progress, at);
  if (!progress.lanes.some(isDue)) return progress;
  let { undo, redo } = progress;
  const lanes = progress.lanes.map(first => {
    let lane = first;
    while (isDue(lane)) {
      // Somebody's start is no switch.
      if (lane.origin) undo = redo = undefined;
      lane = movedOn(lane, routine, momentOf(progress, dueClockOf(lane.open)));
    }
    return lane;
  });
  return { ...progress, lanes, undo, redo };
}

/** A lane moves on once all its people are marked. One person alone needs no marks for that. */
function afterChip(
  lane: LaneProgress,
  people: readonly Person[],
  routine: Routine,
  event: Marking,
  now: Moment,
): LaneProgress {
  const { type, participantId, late } = event;
  const { open, last } = lane;
  if (late && last) return { ...lane, last: withMark(last, participantId, last.end.clock) };
  if (people.length === 1)
    return type === 'unmark'
      ? movedBack(lane)
      : movedOn(lane, routine, now, type === 'mark' ? 'next' : 'skip');

  if (!open) return lane;
  const marked = withMark(open, participantId, type === 'mark' ? now.clock : undefined);
  return open.lengthMs === undefined && people.every(({ id }) => id in marked.marks)
    ? movedOn({ ...lane, open: marked }, routine, now, 'endPhase')
    : { ...lane, open: marked };
}

function afterEvent(progress: Progress, session: Session, event: SessionEvent): Progress {
  const { routine } = session;
  const { lanes, undo, redo, pause, pauses, pausedMs } = progress;
  // In a manual pause, a span ends where the pause began.
  const now = { at: pause?.at ?? event.at, clock: clockAt(progress, event.at) };
  const tapped = (change: (lane: LaneProgress, people: readonly Person[]) => LaneProgress) => ({
    ...progress,
    lanes: lanes.map((lane, index) => change(lane, session.lanes[index]?.people ?? [])),
    undo: { tap: event, lanes, undo },
    redo: undefined,
  });
  if ('participantId' in event)
    return tapped((lane, people) =>
      hasPerson(people, event.participantId) ? afterChip(lane, people, routine, event, now) : lane,
    );

  switch (event.type) {
    case 'next':
    case 'endPhase':
    case 'skip': {
      const { type } = event;
      return tapped(lane => movedOn(lane, routine, now, type));
    }
    case 'finish':
      // Of several lanes, only its own tap finishes each.
      return tapped(lane => stopped(lane, now, event.cut === true || lanes.length > 1));
    case 'lastSheet':
      return tapped(lane => withLastSheet(lane, now, event.cut === true));
    case 'undo':
      return undo
        ? { ...progress, lanes: undo.lanes, undo: undo.undo, redo: { lanes, undo, redo } }
        : progress;
    case 'redo':
      return { ...progress, ...redo };
    case 'pause':
      return { ...progress, pause: { at: event.at, recovered: event.recovered === true } };
    case 'keptGoing':
      return { ...progress, pause: undefined };
    case 'resume':
      return {
        ...progress,
        pause: undefined,
        pauses: [...pauses, { startMs: now.at, endMs: event.at }],
        pausedMs: pausedMs + event.at - now.at,
      };
  }
}

/** By list of events: where the last one left things, and where they stood when last asked for. */
const known = new WeakMap<
  Session['events'],
  { settled: Progress; latest: Progress; latestAt: number }
>();

const settledAt = (settled: Progress) => ({ settled, latest: settled, latestAt: 0 });

function replay(session: Session): Progress {
  const { routine, preStartMs, events } = session;
  const lanes = session.lanes.map(({ delayMs = 0 }) => startLane(routine, preStartMs + delayMs));
  return events.reduce<Progress>(
    (progress, event) => afterEvent(pastDeadlines(progress, routine, event.at), session, event),
    { lanes, pauses: [], pausedMs: 0 },
  );
}

/** Where a session stands `at` milliseconds after Start. Until its next deadline that is one and the same object. */
export function progressOf(session: Session, at: number): Progress {
  const { settled, latest, latestAt } = known.get(session.events) ?? settledAt(replay(session));
  const progress = pastDeadlines(at >= latestAt ? latest : settled, session.routine, at);
  known.set(session.events, { settled, latest: progress, latestAt: at });
  return progress;
}

/** Its progress follows from the one before, so that only a launch replays all the events. */
export function withEvent(session: Session, event: SessionEvent): Session {
  const events = session.events.concat(event);
  known.set(events, settledAt(afterEvent(progressOf(session, event.at), session, event)));
  return { ...session, events };
}
