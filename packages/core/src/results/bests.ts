import { derivedFrom } from '../collections';
import type { Person, Routine } from '../formats/schemas';
import { peopleKey } from '../plan/people';
import { isRace } from '../plan/race';
import { signatureOf } from '../plan/signature';
import { isComparable, type Split } from '../record/breakdown';
import { digestAt, partsOf, resultsIn, type Digest } from './digest';
import { doubtsOf, isUnlikeBest } from './doubts';
import { isComplete, resultsInClass, type Address, type Result } from './result';
import { beats } from './score';

/** A result that was done in full. */
export type Timed = Digest & { ms: number };

/** What one person or team had achieved at one piece of work, up to some day. */
type Bests = { best: Timed; bestSplitsMs: readonly number[]; count: number };

/** How a result stood against those before it. A class is doubtful if any result in it is. */
export type Standing = Partial<Bests> & { isDoubtful: boolean };

const contestOf = (entry: Pick<Digest, 'signature' | 'peopleKey'>) =>
  entry.signature + entry.peopleKey;

/** Shared phases take as long as the slowest, and a countdown as long as its plan. */
export const canBeBest = (digest: Digest): digest is Timed =>
  digest.kind === 'own' &&
  (digest.score !== undefined || !digest.hasFixedLength) &&
  isComplete(digest);

const isDoubtful = (digest: Digest, best: Digest | undefined) =>
  digest.isImplausible || (!digest.isConfirmed && best !== undefined && isUnlikeBest(digest, best));

/** A time of 0 stands for none. */
const faster = (a = 0, b = 0) => (a > 0 && b > 0 ? Math.min(a, b) : a || b);

function improved({ best, bestSplitsMs = [], count = 0 }: Partial<Bests>, digest: Timed): Bests {
  const { splitsMs } = digest;
  return {
    best: best && !beats(digest, best) ? best : digest,
    bestSplitsMs:
      splitsMs.length > 0
        ? splitsMs.map((ms, step) => faster(ms, bestSplitsMs[step]))
        : bestSplitsMs,
    count: count + 1,
  };
}

/** Goes from the oldest workout on, since what is doubtful depends on the best before it. */
const rank = derivedFrom((history: readonly Digest[]) => {
  const contests = new Map<string, Bests>();
  const standings = new Map<Digest | undefined, Standing>();
  function judge(digest: Digest): boolean {
    const hasDoubtfulPart = digest.parts !== undefined && partsOf(digest).map(judge).includes(true);
    const contest = contestOf(digest);
    const bests = contests.get(contest);
    const standing = { ...bests, isDoubtful: hasDoubtfulPart || isDoubtful(digest, bests?.best) };
    standings.set(digest, standing);
    if (!standing.isDoubtful && canBeBest(digest))
      contests.set(contest, improved(standing, digest));
    return standing.isDoubtful;
  }
  [...history].reverse().forEach(judge);
  return { contests, standings };
});

/** `history` is newest first. */
export function standingOf(digest: Digest | undefined, history: readonly Digest[]): Standing {
  return rank(history).standings.get(digest) ?? { isDoubtful: false };
}

export const standingAt = (address: Address, history: readonly Digest[]) =>
  standingOf(digestAt(address, history), history);

/** Done in full and beyond doubt. */
export const isSound = (digest: Digest, history: readonly Digest[]): digest is Timed =>
  isComplete(digest) && !standingOf(digest, history).isDoubtful;

/** The time to beat for these people. */
export function bestFor(
  routine: Routine,
  people: readonly Person[],
  history: readonly Digest[],
): Timed | undefined {
  const contest = contestOf({ signature: signatureOf(routine), peopleKey: peopleKey(people) });
  return rank(history).contests.get(contest)?.best;
}

/** An only result has beaten nothing. */
export function isBest(digest: Digest, history: readonly Digest[]): boolean {
  const bests = rank(history).contests.get(contestOf(digest));
  return bests?.best === digest && bests.count > 1;
}

/** The last sound result before this one of the same people at the same work, timed in the same way. */
export function previousLike(address: Address, history: readonly Digest[]): Timed | undefined {
  const own = digestAt(address, history);
  const alike = own?.kind === 'class' ? history : resultsIn(history);
  return (
    own &&
    alike
      .slice(alike.indexOf(own) + 1)
      .find(
        (other): other is Timed =>
          other.kind === own.kind && contestOf(other) === contestOf(own) && isSound(other, history),
      )
  );
}

/** The splits of a race that beat the same split of every earlier comparable race, and are not shown slower. */
export function newBestSplits(result: Result, { bestSplitsMs, isDoubtful }: Standing): Split[] {
  if (!isRace(result.workout.routine) || result.kind !== 'own' || isDoubtful || !isComplete(result))
    return [];
  return result.splits.filter(
    split =>
      isComparable(split) &&
      Math.max(split.ms, split.seconds * 1000 - 1) < (bestSplitsMs?.[split.step.column] ?? 0),
  );
}

/** All that looks wrong in a result, or in those of a class, with whose it is and the best that it was set against. */
export function doubtsIn(result: Result, history: readonly Digest[]) {
  const doubtsAbout = (whose: Result) => {
    const { best } = standingAt(whose, history);
    return doubtsOf(whose, best).map(doubt => ({ ...doubt, whose, best }));
  };
  const own = doubtsAbout(result);
  const parts = result.kind === 'class' ? resultsInClass(result.workout) : [];
  const isNamed = ({ step }: Split) => own.some(({ split }) => split.step === step);
  return [...own, ...parts.flatMap(doubtsAbout).filter(({ split }) => !isNamed(split))];
}
