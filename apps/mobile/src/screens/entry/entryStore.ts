import type { SavedEntry } from '@tracker/core/formats/draftSchemas';
import type { Division, Routine } from '@tracker/core/formats/schemas';
import type { Problem } from '@tracker/core/input/text';
import { OWNER_ID } from '@tracker/core/plan/people';
import { raceExercises, withDivision } from '@tracker/core/plan/race';
import { isSimpleDraft, readEntry, type EntryDraft } from '@tracker/core/record/entry';
import { readPastedSplits } from '@tracker/core/record/pastedSplits';
import { looksLikeSplits } from '@tracker/core/record/pastedTimes';
import { localStartOf } from '@tracker/core/seconds';
import { createResultForm } from '@/components/form/resultForm';
import { newId } from '@/device/ids';
import type { Inputs } from '@/hooks/useInputs';
import { labelWords } from '@/i18n/languages';

export const PASTE_FIELD = 'paste';

type Draft = EntryDraft & { pasteProblem?: Problem; typedFinish?: string };

export type EntryStore = ReturnType<typeof createEntryStore>;

/** Splits can be pasted into their own box or into any time. What cannot be read changes no time, and a typed finish stays unless the paste has one. */
function withText(draft: Draft, field: string, text: string): Draft {
  const typed = { ...draft.typed, [field]: text };
  const isPaste =
    field === PASTE_FIELD
      ? text.trim() !== ''
      : field !== 'date' && !isSimpleDraft(draft) && looksLikeSplits(text);
  const typedFinish = field === 'finish' && !isPaste ? text : draft.typedFinish;
  if (!isPaste) return { ...draft, typed, typedFinish, pasteProblem: undefined };
  const { value, problem } = readPastedSplits(text, draft.routine, labelWords);
  const kept = value?.finish === '' && typedFinish ? { finish: typedFinish } : undefined;
  return {
    ...draft,
    typed: { ...(field === PASTE_FIELD ? typed : draft.typed), ...value, ...kept },
    pasteProblem: problem,
  };
}

/** A paste has gone into the times, or else was refused. */
export function contentToKeep({
  id,
  routine,
  typed: { [PASTE_FIELD]: _, ...typed },
}: Draft): SavedEntry {
  return { id, routine, typed };
}

type Origin = { name: string; owner: string; division: Division | undefined; kept?: SavedEntry };

export function createEntryStore({ name, owner, division, kept }: Origin, inputs: Inputs) {
  const race: Routine = {
    name,
    mode: 'race',
    blocks: [{ items: raceExercises(newId), rounds: 1 }],
    stationPct: 100,
    runPct: 100,
  };
  const first: Draft = {
    id: newId(),
    routine: withDivision(race, division),
    people: [{ id: OWNER_ID, name: owner }],
    typed: {},
    now: localStartOf(new Date()),
  };
  const form = createResultForm(
    first,
    kept && { ...first, ...kept, people: first.people },
    { read: readEntry, withText },
    inputs,
  );

  return {
    ...form,
    /** Nothing is lost by it, so it is no edit. */
    chooseKind(kind: 'race' | 'simple') {
      const { draft: before } = form.getState();
      const draft = { ...before, typed: { ...before.typed, kind } };
      form.setState({ draft, reading: readEntry(draft), wasRefused: false });
    },
    editRoutine: (change: (routine: Routine) => Routine) =>
      form.edit(draft => {
        const changed = { ...draft, routine: change(draft.routine) };
        // A paste that did not fit the race may do so now.
        return draft.pasteProblem
          ? withText(changed, PASTE_FIELD, draft.typed[PASTE_FIELD] ?? '')
          : changed;
      }),
  };
}
