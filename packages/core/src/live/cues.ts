import type { Session } from '../formats/schemas';
import { laneIndexOf } from '../plan/people';
import { nextDue, openSpanOf, progressOf, type Progress } from './progress';
import { countdownOf, dueClockOf, isExercise, type Span } from './spans';

const COUNTED_SECONDS = [3, 2, 1];
/** Later than this, as after a spell of sleep, a cue would mislead. */
const LATEST_MS = 500;
const SHORTEST_WITH_HALFWAY_MS = 30_000;

/**
 * `work`, `rest` and `end` are what begins; `next` is a tap that moved on, and
 * `zero` a target in seconds that is reached. `begin`, `pause` and `resume` have words but no tone.
 */
export type CueKind =
  'count' | 'halfway' | 'zero' | 'work' | 'rest' | 'end' | 'next' | 'begin' | 'pause' | 'resume';

/** `progress` is where the workout stands once the cue is due. With `lane`, the cue is for that one person. */
export type Cue = { at: number; kind: CueKind; progress: Progress; lane?: number };

function switchKind(open: Span | undefined): CueKind {
  return !open ? 'end' : isExercise(open) ? 'work' : 'rest';
}

/** The cues after `at` in the open span, up to its end. Those of the next span follow from there. */
export function cuesAhead(session: Session, at: number): Cue[] {
  const progress = progressOf(session, at);
  const { lanes, pause, pausedMs } = progress;
  // A class's countdowns would drown each other out, so only what ends by itself is signalled.
  const timed = lanes.length > 1 ? nextDue(progress) : lanes[0];
  const open = timed?.open;
  if (!open || pause) return [];
  const dueClock = dueClockOf(open);
  const cueAt = (clock: number, kind: CueKind): Cue => ({ at: clock + pausedMs, kind, progress });
  const countTo = (clock: number) =>
    COUNTED_SECONDS.map(seconds => cueAt(clock - seconds * 1000, 'count'));

  const lengthMs = countdownOf(open) ?? Infinity;
  const zeroClock = open.start.clock + lengthMs;
  const within = [
    ...(isExercise(open) && lengthMs >= SHORTEST_WITH_HALFWAY_MS
      ? [cueAt(open.start.clock + Math.floor(lengthMs / 2), 'halfway')]
      : []),
    ...countTo(zeroClock),
    cueAt(zeroClock, 'zero'),
  ].filter(cue => countTo(dueClock).every(count => cue.at < count.at));

  function switchCue(): Cue {
    const after = progressOf(session, dueClock + pausedMs);
    const switching = lanes.flatMap((lane, index) =>
      dueClockOf(lane.open) === dueClock ? index : [],
    );
    const [index = 0] = switching;
    const next = after.lanes[index]?.open;
    const kind = !next && openSpanOf(after) ? 'next' : switchKind(next);
    return {
      ...cueAt(dueClock, kind),
      progress: after,
      lane: lanes.length > 1 && switching.length === 1 ? index : undefined,
    };
  }
  return [...within, ...(dueClock < Infinity ? [...countTo(dueClock), switchCue()] : [])].filter(
    cue => cue.at > at,
  );
}

export const isLateFor = (cue: Cue, at: number) => at - cue.at >= LATEST_MS;

/** The cue to play at `at`, given that those up to `doneAt` are dealt with, and the new `doneAt`. */
export function cueDue(
  session: Session,
  doneAt: number,
  at: number,
): { cue?: Cue; doneAt: number } {
  const fromAt = Math.max(doneAt, at - LATEST_MS);
  const [cue] = cuesAhead(session, fromAt);
  return cue && cue.at <= at ? { cue, doneAt: cue.at } : { doneAt: fromAt };
}

function cueForLaneTap(
  { events, lanes }: Session,
  progress: Progress,
  at: number,
): Cue | undefined {
  const tap = events.at(-1);
  const kind = openSpanOf(progress) ? 'next' : 'end';
  if (tap?.type === 'mark' || tap?.type === 'skipFor')
    return { at, kind, progress, lane: laneIndexOf(lanes, tap.participantId) };
  return kind === 'end' ? { at, kind, progress } : undefined;
}

/** These lead into the middle of a span. */
const REJOINS: readonly unknown[] = ['undo', 'redo', 'keptGoing'];

const isSameStage = (was: Span | undefined, is: Span | undefined) =>
  was && is && was.kind === is.kind && was.step === is.step;

/** What answers the session's latest tap, or Start. A mark that changes no phase has none. */
export function cueForTap(
  session: Session,
  before: Progress | undefined,
  progress: Progress,
  at: number,
): Cue | undefined {
  const type = session.events.at(-1)?.type;
  if (before && (type === 'pause' || type === 'resume')) return { at, kind: type, progress };
  if (before && session.lanes.length > 1) return cueForLaneTap(session, progress, at);
  const is = openSpanOf(progress);
  if (isSameStage(before && openSpanOf(before), is)) return undefined;
  if (is && (!before || REJOINS.includes(type))) return { at, kind: 'begin', progress };
  return { at, kind: is && !is.lengthMs ? 'next' : switchKind(is), progress };
}
