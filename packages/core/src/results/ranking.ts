import type { Workout } from '../formats/schemas';
import { personKey } from '../plan/people';
import { signatureOf } from '../plan/signature';
import { personalWorkouts } from '../record/personal';
import { wholeSeconds } from '../seconds';
import { previousLike, standingOf } from './bests';
import type { Digest } from './digest';
import { personResults, type PersonResult } from './group';

export type Ranked = PersonResult & {
  /** From 1, for those who finished. Equal shown times share a place. */
  place?: number;
  /** Seconds against their last like-for-like result. */
  change?: number;
  /** At their own pace, the id of their own workout. */
  personalId?: string;
  isDoubtful: boolean;
};

/** With shared phases a time includes waiting for others, so it is set only against others of that kind. */
function lastSharedMs(
  workout: Workout,
  key: string,
  history: readonly Digest[],
): number | undefined {
  const signature = signatureOf(workout.routine);
  for (const other of history.slice(history.findIndex(({ id }) => id === workout.id) + 1)) {
    if (other.signature !== signature || standingOf(other.id, history).isDoubtful) continue;
    const ms = other.finishesMs?.[other.people.findIndex(person => personKey(person) === key)];
    if (ms) return ms;
  }
  return undefined;
}

/** A group's finishers by time, then the others by how far they came. */
export function rankingOf(workout: Workout, history: readonly Digest[]): Ranked[] {
  const results = personResults(workout);
  const finishes = results.flatMap(({ finishMs }) =>
    finishMs === undefined ? [] : wholeSeconds(finishMs),
  );
  const doneOf = ({ splits }: PersonResult) => splits.filter(({ ms }) => ms !== undefined).length;
  return results
    .map((result, index): Ranked => {
      const personalId = personalWorkouts(workout)[index]?.id;
      const isDoubtful = personalId !== undefined && standingOf(personalId, history).isDoubtful;
      if (result.finishMs === undefined) return { ...result, personalId, isDoubtful };
      const seconds = wholeSeconds(result.finishMs);
      const lastMs = personalId
        ? previousLike(personalId, history)?.netMs
        : lastSharedMs(workout, personKey(result.participant), history);
      const place = finishes.filter(other => other < seconds).length + 1;
      const change = lastMs === undefined ? undefined : seconds - wholeSeconds(lastMs);
      return { ...result, personalId, isDoubtful, place, change };
    })
    .sort((a, b) => (a.finishMs ?? Infinity) - (b.finishMs ?? Infinity) || doneOf(b) - doneOf(a));
}
