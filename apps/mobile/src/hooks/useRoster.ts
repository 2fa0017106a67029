import { peopleIn, type Person, type Roster } from '@tracker/core';
import { OWNER_NAMES } from '@/i18n/languages';
import { useWords } from '@/i18n/words';
import { useHistory } from '@/stores/history';
import { usePreferences } from '@/stores/preferences';

const pastPeople = () => peopleIn(useHistory.getState().digests);

export function useRoster(): Roster {
  const people = usePreferences(preferences => preferences.people);
  return { people, pastPeople, ownerNames: OWNER_NAMES };
}

/** The owner and the remembered people. */
export function useEverybody(): Person[] {
  const { t } = useWords();
  return [{ name: t('common.me'), isOwner: true }, ...useRoster().people];
}
