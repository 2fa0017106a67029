import { lineUpOf, readLineUp, withRenames, type LineUp } from '@tracker/core';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { useInputs } from '@/hooks/useInputs';
import { useRoster } from '@/hooks/useRoster';
import { useWords } from '@/i18n/words';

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
  const lineUp = edited
    ? withRenames(edited, roster)
    : lineUpOf({ participants: [{ id: myId, name: t('common.me') }] }, roster);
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
