import { lineUpOf, readLineUp, type LineUp, type Person, type Roster } from '@tracker/core';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { useInputs } from '@/hooks/useInputs';
import { OWNER_NAMES } from '@/i18n/languages';
import { useWords } from '@/i18n/words';
import { usePreferences } from '@/stores/preferences';

export function useRoster(): Roster {
  return { people: usePreferences(preferences => preferences.people), ownerNames: OWNER_NAMES };
}

/** The owner and the remembered people. */
export function useEverybody(): Person[] {
  const { t } = useWords();
  return [{ name: t('common.me'), isOwner: true }, ...useRoster().people];
}

export type LineUpState = ReturnType<typeof useLineUp>;

/** Who is about to train. Without `first` it is the owner. */
export function useLineUp(offersOwnPace: boolean, first?: LineUp) {
  const { t } = useWords();
  const roster = useRoster();
  const [myId] = useState(newId);
  // Until it is edited, the default follows the language.
  const [edited, setLineUp] = useState(first);
  const [showsProblems, setShowsProblems] = useState(false);
  const inputs = useInputs();
  const lineUp = edited ?? lineUpOf({ participants: [{ id: myId, name: t('common.me') }] }, roster);
  const { value, preview, problems } = readLineUp(
    { ...lineUp, isOwnPace: lineUp.isOwnPace && offersOwnPace },
    roster,
  );
  return {
    lineUp,
    roster,
    inputs,
    offersOwnPace,
    edited,
    /** Those in the list so far, whatever is wrong with it. */
    participants: preview.participants,
    change: (changes: Partial<LineUp>) => setLineUp({ ...lineUp, ...changes }),
    problems: showsProblems ? problems : undefined,
    /** The people and their pace; or undefined, with the reasons shown at their fields. */
    read() {
      setShowsProblems(problems !== undefined);
      if (problems) inputs.focus(Object.keys(problems)[0]);
      return value;
    },
  };
}
