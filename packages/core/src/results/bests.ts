import { derivedFrom } from '../collections';
import type { Plan, Workout } from '../formats/schemas';
import { rulesOf } from '../plan/modes';
import { peopleKey } from '../plan/people';
import { signatureOf } from '../plan/signature';
import { breakdownOf, endedEarly, type Split } from '../record/breakdown';
import { resultsIn, type Digest } from './digest';
import { isOutOfLine } from './doubts';

/** What one person had achieved at one piece of work, up to some day. */
type Bests = {
  best: Digest;
  bestSplitsMs: readonly number[];
  count: number;
};

/** How a workout stood against those before it. */
export type Standing = Partial<Bests> & { isDoubtful: boolean };

const contestOf = (entry: Pick<Digest, 'signature' | 'peopleKey'>) =>
  entry.signature + entry.peopleKey;

/** A group takes as long as its slowest member, and a countdown as long as its plan. */
function canBeBest(digest: Digest): boolean {
  return digest.people.length === 1 && !rulesOf(digest).isCountdown && !endedEarly(digest);
}

function isDoubtful(digest: Digest, best: Digest | undefined) {
  const isOff = digest.isUnsplit
    ? !endedEarly(digest) && isOutOfLine(digest.netMs, best?.netMs)
    : digest.splitsMs.some((ms, step) => isOutOfLine(ms, best?.splitsMs[step]));
  return digest.isImplausible || (isOff && !digest.isConfirmed);
}

/** A time of 0 stands for none. */
const faster = (a: number, b = 0) => (a > 0 && b > 0 ? Math.min(a, b) : a || b);

function improved(bests: Bests | undefined, digest: Digest): Bests {
  return {
    best: bests && bests.best.netMs <= digest.netMs ? bests.best : digest,
    bestSplitsMs: digest.splitsMs.map((ms, step) => faster(ms, bests?.bestSplitsMs[step])),
    count: (bests?.count ?? 0) + 1,
  };
}

/** Goes from the oldest workout on, since what is doubtful depends on the best before it. */
const rank = derivedFrom((history: readonly Digest[]) => {
  const contests = new Map<string, Bests>();
  const standings = new Map<string, Standing>();
  for (const digest of [...resultsIn(history)].reverse()) {
    const contest = contestOf(digest);
    const bests = contests.get(contest);
    const standing = { ...bests, isDoubtful: isDoubtful(digest, bests?.best) };
    standings.set(digest.id, standing);
    if (!standing.isDoubtful && canBeBest(digest)) contests.set(contest, improved(bests, digest));
  }
  return { contests, standings };
});

/** `history` is newest first. */
export function standingOf(workoutId: string, history: readonly Digest[]): Standing {
  return rank(history).standings.get(workoutId) ?? { isDoubtful: false };
}

/** The time to beat for whoever does this plan. */
export function bestFor(
  { routine, participants }: Plan,
  history: readonly Digest[],
): Digest | undefined {
  const contest = contestOf({
    signature: signatureOf(routine),
    peopleKey: peopleKey(participants),
  });
  return rank(history).contests.get(contest)?.best;
}

/** An only result has beaten nothing. */
export function isBest(digest: Digest, history: readonly Digest[]): boolean {
  const bests = rank(history).contests.get(contestOf(digest));
  return bests?.best === digest && bests.count > 1;
}

/** The last time before a workout that the same people did the same work, in full and beyond doubt. */
export function previousLike(workoutId: string, history: readonly Digest[]): Digest | undefined {
  const results = resultsIn(history);
  const place = results.findIndex(({ id }) => id === workoutId);
  const own = results[place];
  return (
    own &&
    results.find(
      (other, index) =>
        index > place &&
        contestOf(other) === contestOf(own) &&
        !endedEarly(other) &&
        !standingOf(other.id, history).isDoubtful,
    )
  );
}

/** The splits of a race that beat the same split of every earlier comparable race. */
export function newBestSplits(workout: Workout, { bestSplitsMs, isDoubtful }: Standing): Split[] {
  const breakdown = breakdownOf(workout);
  if (!rulesOf(workout.routine).isCourse || isDoubtful || endedEarly(breakdown)) return [];
  return breakdown.splits.filter(
    ({ status, ms, step }) => status === 'done' && ms < (bestSplitsMs?.[step.index] ?? 0),
  );
}
