import type { Session } from '../formats/schemas';
import { peopleOf } from '../plan/people';
import { hasScore } from '../plan/routine';
import { isShortOfTime } from '../plan/steps';
import { openSpanOf, progressOf } from './progress';
import { clockAt, isExercise, spansBackFrom, wouldCut, type ClosedSpan, type Span } from './spans';

/**
 * `early`: exercises would be left out. `lastPhase`: only the user knows whether it was finished.
 * `unmarked` and `underWay`: some people would get no finish time. `coolDown`: only that is cut short.
 */
export type EndQuestion = 'early' | 'lastPhase' | 'unmarked' | 'underWay' | 'coolDown';

export type EndingTap = 'next' | 'endPhase' | 'finish';

const hasMarks = ({ marks }: Span) => Object.keys(marks).length > 0;

/** A team that is timed with Next alone needs no marks, and nor does a score. */
function leavesSomeUnmarked(
  { routine, lanes }: Session,
  open: Span,
  previous?: ClosedSpan,
): boolean {
  const { step, marks, lengthMs } = open;
  const isFinish = step.isFinal && !step.block.role && !lengthMs && !hasScore(routine);
  return (
    isFinish &&
    Object.keys(marks).length < peopleOf(lanes).length &&
    isExercise(open) &&
    [open, ...spansBackFrom(previous)].some(hasMarks)
  );
}

/** What to ask before a tap that could cost somebody their result. */
export function questionBefore(
  session: Session,
  type: EndingTap,
  at: number,
): EndQuestion | undefined {
  const progress = progressOf(session, at);
  const open = openSpanOf(progress);
  if (!open || open.isLastSheet) return undefined;
  const { step, start } = open;
  const unmarked = leavesSomeUnmarked(session, open, progress.lanes[0]?.last)
    ? 'unmarked'
    : undefined;
  if (type !== 'finish') return unmarked;
  if (session.lanes.length > 1) return 'underWay';
  if (step.isFinal && step.block.role) return 'coolDown';
  if (!step.isFinal || wouldCut(open)) return 'early';
  if (unmarked || !isExercise(open)) return unmarked;
  return isShortOfTime(step, clockAt(progress, at) - start.clock) ? 'early' : 'lastPhase';
}
