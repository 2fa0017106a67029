import { asNamedNow, type Roster } from '@tracker/core/draft/roster';
import type { Person } from '@tracker/core/formats/schemas';
import { OWNER_ID } from '@tracker/core/plan/people';
import { OWNER_NAMES } from '@/i18n/languages';
import { useWords } from '@/i18n/words';
import { pastPeople } from '@/stores/history';
import { usePreferences } from '@/stores/preferences';

export function useRoster(): Roster {
  const people = usePreferences(preferences => preferences.people);
  return { people, pastPeople, ownerNames: OWNER_NAMES };
}

export const useOwner = (): Person => ({ id: OWNER_ID, name: useWords().t('common.me') });

/** The owner and the remembered people. */
export const useEverybody = (): Person[] => [useOwner(), ...useRoster().people];

/** A result keeps the names that it had, and doing it again takes today's. */
export function useNamesNow() {
  const roster = useRoster();
  return (people: readonly Person[]) => people.map(person => asNamedNow(person, roster));
}
