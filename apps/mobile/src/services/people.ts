import type { Person } from '@tracker/core/formats/schemas';
import { hasPerson, peopleOf } from '@tracker/core/plan/people';
import { joinPeople } from '@/data/people';
import { database } from '@/stores/database';
import { refreshHistory } from '@/stores/history';
import { useLive } from '@/stores/live';
import { reloadPreferences } from '@/stores/preferences';
import { endReopening } from './liveRunner';

/** Makes two people one, or says why not. */
export function joinInto(
  person: Person,
  into: Person,
): 'isTraining' | 'trainedTogether' | undefined {
  const { live } = useLive.getState();
  if (live && hasPerson(peopleOf(live.session.lanes), person.id)) return 'isTraining';
  if (!joinPeople(database, person.id, into.id)) return 'trainedTogether';
  // The session behind Back to workout still has them under their old id.
  endReopening();
  reloadPreferences();
  refreshHistory();
  return undefined;
}
