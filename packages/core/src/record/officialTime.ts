import { sum } from '../collections';
import type { Log, Phase, Routine } from '../formats/schemas';
import type { Form } from '../input/form';
import { isBlank } from '../input/text';
import { readPositiveTime, readTimeOrZero } from '../input/time';
import { segmentsOf } from '../plan/goal';
import { stepsToDo } from '../plan/steps';
import { apportion, wholeSeconds } from '../seconds';
import { withLane } from './people';

/** Published splits are rounded one by one. */
export const ROUNDING_SECONDS = 20;

const secondsIn = (phases: readonly Phase[]) => wholeSeconds(sum(phases.map(({ ms }) => ms)));

const evenShares = (seconds: number, count: number) =>
  apportion(seconds, Array<number>(count).fill((seconds * 1000) / count));

/** Only the total of the transitions is known, so they share it evenly. Below zero it comes off the splits. */
function withTransitions(routine: Routine, phases: readonly Phase[], seconds: number): Phase[] {
  const taken = segmentsOf(routine).filter(({ of, scale }) => of === 'transition' && scale > 0);
  const steps = taken.length > 0 ? taken.map(({ step }) => step) : stepsToDo(routine).slice(0, -1);
  const shares = evenShares(Math.max(0, seconds), steps.length);
  const splitsMs = sum(phases.map(({ ms }) => ms));
  const leftMs = splitsMs + Math.min(0, seconds) * 1000;
  const lengths = apportion(
    wholeSeconds(leftMs),
    phases.map(({ ms }) => (ms * leftMs) / (splitsMs || 1)),
  );
  return phases.map((phase, index) => {
    const share = shares[steps.findIndex(({ id }) => id === phase.stepId)];
    return {
      ...phase,
      ms: (lengths[index] ?? 0) * 1000,
      transition: share ? { ms: share * 1000 } : undefined,
    };
  });
}

/** An entered result's phases with their transitions. A finish time is the result, and they take what it leaves. */
export function readOfficialTime(
  form: Form,
  routine: Routine,
  phases: readonly Phase[],
  { finish = '', transitions = '' }: { finish?: string; transitions?: string },
) {
  const typedSeconds = form.take('transitions', readTimeOrZero(transitions)) ?? 0;
  const officialSeconds = isBlank(finish)
    ? undefined
    : form.take('finish', readPositiveTime(finish));
  const splitSeconds = secondsIn(phases);
  const left = officialSeconds === undefined ? typedSeconds : officialSeconds - splitSeconds;
  if (left < -ROUNDING_SECONDS)
    form.refuse('finish', { code: 'underSplits', seconds: splitSeconds });
  else if (!isBlank(transitions) && Math.abs(left - typedSeconds) > ROUNDING_SECONDS)
    form.refuse('finish', { code: 'offFinish', seconds: splitSeconds + typedSeconds });
  return { phases: withTransitions(routine, phases, left), officialSeconds };
}

/** With transitions that take what the finish time leaves, if there is one and the splits fit in it. */
export function fittedToFinish(routine: Routine, log: Log): Log {
  return withLane(log, 0, lane => {
    const left = (log.officialSeconds ?? -Infinity) - secondsIn(lane.phases);
    return left < -ROUNDING_SECONDS
      ? lane
      : { ...lane, phases: withTransitions(routine, lane.phases, left) };
  });
}
