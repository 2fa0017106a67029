import { asOfNow, lineUpOf, readLineUp } from '@tracker/core/draft/lineUp';
import type { LineUp } from '@tracker/core/formats/draftSchemas';
import type { Person } from '@tracker/core/formats/schemas';
import { useState } from 'react';
import { useInputs } from '@/hooks/useInputs';
import { useOwner, useRoster } from '@/hooks/useRoster';

export type LineUpState = ReturnType<typeof useLineUp>;

type LineUpOptions = {
  offersOwnPace?: boolean;
  /** Until it is edited. Without it that is the owner, in the language of the moment. */
  first?: LineUp;
  /** As it had been edited before a kill. */
  kept?: LineUp;
  /** Those who take part anyway. */
  others?: readonly Person[];
};

/** Who trains. */
export function useLineUp({ offersOwnPace = false, first, kept, others }: LineUpOptions) {
  const roster = useRoster();
  const owner = useOwner();
  const [edited, setLineUp] = useState(kept);
  const [showsProblems, setShowsProblems] = useState(false);
  const inputs = useInputs();
  const lineUp = asOfNow(edited ?? first ?? lineUpOf({ people: [owner] }, roster), roster);
  const { value, preview, problems } = readLineUp(
    { ...lineUp, isOwnPace: lineUp.isOwnPace && offersOwnPace },
    roster,
    others,
  );
  return {
    lineUp,
    roster,
    inputs,
    offersOwnPace,
    edited,
    /** Those in the list so far, whatever is wrong with it. */
    participants: preview.people,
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
