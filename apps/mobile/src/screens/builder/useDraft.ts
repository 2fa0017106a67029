import {
  draftFrom,
  readDraft,
  type Draft,
  type DraftRow,
  type Mode,
  type Template,
} from '@tracker/core';
import { useCallback, useMemo, useState } from 'react';
import { useInputs } from '@/components/useInputs';
import { newId } from '@/device/ids';
import { useWords } from '@/i18n/words';
import { usePreferences } from '@/stores/preferences';
import { newDraft } from './draftEdits';

export type EditRows = (edit: (rows: DraftRow[]) => DraftRow[]) => void;

export type DraftState = ReturnType<typeof useDraft>;

export function useDraft(firstMode: Mode, template: Template | undefined) {
  const { t } = useWords();
  const defaultName = (mode: Mode) => t(`workout.${mode}Name`);
  const fresh = (mode: Mode) =>
    newDraft(mode, defaultName(mode), usePreferences.getState().raceStations, newId);

  const [draft, setDraft] = useState(() =>
    template ? draftFrom(template.routine) : fresh(firstMode),
  );
  // A race and an exercise list share no rows, so one waits here while the other is shown.
  const [setAside, setSetAside] = useState<Draft>();
  const [isEdited, setIsEdited] = useState(false);
  const [showsProblems, setShowsProblems] = useState(false);
  const inputs = useInputs();

  const edit = useCallback((changes: Partial<Draft> | ((current: Draft) => Partial<Draft>)) => {
    setIsEdited(true);
    setDraft(current => ({
      ...current,
      ...(typeof changes === 'function' ? changes(current) : changes),
    }));
  }, []);
  const editRows = useCallback<EditRows>(
    change => edit(({ rows }) => ({ rows: change(rows) })),
    [edit],
  );
  const reading = useMemo(() => readDraft(draft), [draft]);

  return {
    draft,
    reading,
    isEdited,
    inputs,
    edit,
    editRows,
    problems: showsProblems ? reading.problems : undefined,
    switchMode(mode: Mode) {
      const swapsRows = (mode === 'race') !== (draft.mode === 'race');
      const name = draft.name === defaultName(draft.mode) ? defaultName(mode) : draft.name;
      setDraft({ ...(swapsRows ? (setAside ?? fresh(mode)) : draft), mode, name });
      if (swapsRows) setSetAside(draft);
      setShowsProblems(false);
    },
    /** The routine; or undefined, with the reasons shown at their fields. */
    read() {
      setShowsProblems(reading.problems !== undefined);
      if (reading.problems) inputs.focus(Object.keys(reading.problems)[0]);
      return reading.value;
    },
  };
}
