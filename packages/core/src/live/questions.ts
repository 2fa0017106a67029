import type { Session } from '../formats/schemas';
import { peopleOf } from '../plan/people';
import { isShortOfTime } from '../plan/steps';
import { openSpanOf, progressOf } from './progress';
import { clockAt, isExercise, wouldCut, type Span } from './spans';

/**
 * `early`: exercises would be left out. `lastPhase`: only the user knows whether it was finished.
 * `unmarked` and `underWay`: some people would get no finish time. `coolDown`: only that is cut short.
 */
export type EndQuestion = 'early' | 'lastPhase' | 'unmarked' | 'underWay' | 'coolDown';

export type EndingTap = 'next' | 'endPhase' | 'finish';

function leavesSomeUnmarked({ lanes }: Session, { step, marks, lengthMs }: Span): boolean {
  const marked = Object.keys(marks).length;
  return (
    step.isFinal && !step.block.role && !lengthMs && marked > 0 && marked < peopleOf(lanes).length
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
  const unmarked = leavesSomeUnmarked(session, open) ? 'unmarked' : undefined;
  if (type !== 'finish') return unmarked;
  if (session.lanes.length > 1) return 'underWay';
  if (step.isFinal && step.block.role) return 'coolDown';
  if (!step.isFinal || wouldCut(open)) return 'early';
  if (unmarked || !isExercise(open)) return unmarked;
  return isShortOfTime(step, clockAt(progress, at) - start.clock) ? 'early' : 'lastPhase';
}
