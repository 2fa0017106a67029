import { minBy } from '../collections';
import type { Goal } from '../formats/schemas';
import { idsInKey, OWNER_ID } from '../plan/people';
import { isRace } from '../plan/race';

import { DAY_MS } from '../seconds';
import { isSound } from './bests';
import { resultsIn, type Digest } from './digest';
import { fullDistanceOf } from './raceReview';
import type { Result } from './result';

/** Of goals by `peopleKey`, the one whose race day comes next. The owner's go before those of others. */
export function nextRaceDay(goals: Readonly<Record<string, Goal>>, today: string) {
  const ahead = Object.entries(goals).flatMap(([whose, { raceDay = '', seconds }]) => {
    const daysLeft = (Date.parse(raceDay) - Date.parse(today)) / DAY_MS;
    return daysLeft >= 0 ? { whose, raceDay, daysLeft, goalSeconds: seconds } : [];
  });
  const own = ahead.filter(({ whose }) => idsInKey(whose).includes(OWNER_ID));
  return minBy(own.length > 0 ? own : ahead, ({ daysLeft }) => daysLeft);
}

/** The latest sound race of these people that says something about the full distance. */
export function latestFullDistance(
  whose: string,
  history: readonly Digest[],
  open: (digest: Digest) => Result | undefined,
) {
  for (const digest of resultsIn(history)) {
    const hasBoth = isRace(digest) && digest.runPct > 0 && digest.stationPct > 0;
    const isOwn = digest.peopleKey === whose && digest.kind === 'own';
    const result = hasBoth && isOwn && isSound(digest, history) && open(digest);
    const full = result && fullDistanceOf(result);
    if (full) return full;
  }
  return undefined;
}
