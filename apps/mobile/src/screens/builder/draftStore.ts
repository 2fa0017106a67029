import { derivedFrom } from '@tracker/core/collections';
import { readDraft } from '@tracker/core/draft/draft';
import { newDraft, withMode } from '@tracker/core/draft/edits';
import { FORMS } from '@tracker/core/draft/forms';
import { draftFrom } from '@tracker/core/draft/fromRoutine';
import { goalDraftFrom, readGoal } from '@tracker/core/draft/goalDraft';
import {
  presetRounds,
  timingPresetOf,
  withTimingPreset,
  type TimingPreset,
} from '@tracker/core/draft/presets';
import { isFieldOfRow } from '@tracker/core/draft/rows';
import type { Draft, DraftRow, GoalDraft, SavedBuilder } from '@tracker/core/formats/draftSchemas';
import type { Mode, Template } from '@tracker/core/formats/schemas';
import type { Problems } from '@tracker/core/input/form';
import { plannedSeconds } from '@tracker/core/plan/goal';
import { isRace } from '@tracker/core/plan/race';
import { createStore, useStore } from 'zustand';
import { newId } from '@/device/ids';
import type { Inputs } from '@/hooks/useInputs';
import { useWords } from '@/i18n/words';
import { usePreferences } from '@/stores/preferences';

export type DraftState = Pick<SavedBuilder, 'draft' | 'setAside' | 'goal' | 'text'> & {
  /** That of the people in the list, which stands until a goal is typed. */
  rememberedGoal: GoalDraft;
  /** The row whose name is being typed. */
  typingId?: string;
  /** The others are folded, unless they are blank or show a problem. */
  openId?: string;
  isEdited: boolean;
  showsProblems: boolean;
};

export type DraftStore = ReturnType<typeof createDraftStore>;

export const goalDraftOf = ({ goal, rememberedGoal }: DraftState) => goal ?? rememberedGoal;

/** A race's goal, and the seconds that it gives each segment. */
export const goalOf = derivedFrom((state: DraftState) => {
  const routine = readDraft(state.draft).preview;
  if (!isRace(routine)) return {};
  const { preview: goal, problems } = readGoal(goalDraftOf(state), routine);
  const { seconds } = goal;
  return {
    goal,
    problems,
    plan: seconds ? plannedSeconds(routine, { ...goal, seconds }) : undefined,
  };
});

const allProblemsOf = derivedFrom((state: DraftState): { problems?: Problems } => {
  const [own, ofGoal] = [readDraft(state.draft).problems, goalOf(state).problems];
  return { problems: (own ?? ofGoal) && { ...own, ...ofGoal } };
});

export const problemsOf = (state: DraftState) =>
  state.showsProblems ? allProblemsOf(state).problems : undefined;

type Origin = {
  mode: Mode;
  template: Template | undefined;
  kept: SavedBuilder | undefined;
  defaultName: (mode: Mode) => string;
  inputs: Inputs;
};

/** A store rather than screen state, so that a keystroke renders its own row and no other. */
export function createDraftStore({ mode: firstMode, template, kept, defaultName, inputs }: Origin) {
  function fresh(mode: Mode) {
    const { raceStations: exercises, raceDivision: division } = usePreferences.getState();
    return newDraft(mode, defaultName(mode), { exercises, division }, newId);
  }
  const store = createStore<DraftState>(() => ({
    draft: kept?.draft ?? (template ? draftFrom(template.routine) : fresh(firstMode)),
    setAside: kept?.setAside,
    goal: kept?.goal,
    text: kept?.text,
    rememberedGoal: goalDraftFrom(undefined),
    isEdited: kept !== undefined,
    showsProblems: false,
  }));

  // A preset's rounds follow the number of exercises until others are typed.
  let hasPresetRounds = false;

  function edit(changes: Partial<Draft>, typingId?: string) {
    const draft = { ...store.getState().draft, ...changes };
    hasPresetRounds &&= changes.rounds === undefined && FORMS[draft.mode].isTimed === true;
    const rounds = hasPresetRounds && presetRounds(draft, timingPresetOf(draft));
    store.setState({ draft: { ...draft, ...rounds }, typingId, isEdited: true });
  }
  const rows = () => store.getState().draft.rows;

  return {
    ...store,
    inputs,
    defaultName,
    isTemplate: template !== undefined,
    rows,
    edit,
    open: (openId: string) =>
      store.setState(state => (state.openId === openId ? state : { openId })),
    editRows: (change: (current: DraftRow[]) => DraftRow[], typingId?: string) =>
      edit({ rows: change(rows()) }, typingId),
    /** With its problems in view, since nobody has typed them into their fields. */
    replace(draft: Draft) {
      hasPresetRounds = false;
      store.setState({ draft, openId: undefined, showsProblems: !readDraft(draft).value });
    },
    /** Opens the Text view if need be. */
    editText: (text: string) => store.setState({ text, isEdited: true }),
    editGoal: (change: (goal: GoalDraft) => GoalDraft) =>
      store.setState(state => ({ goal: change(goalDraftOf(state)), isEdited: true })),
    chooseTiming(preset: TimingPreset) {
      edit(withTimingPreset(store.getState().draft, preset));
      hasPresetRounds = preset !== 'ownTiming';
    },
    switchMode(mode: Mode) {
      const { draft, setAside } = store.getState();
      const swapsRows = isRace({ mode }) !== isRace(draft);
      const name = draft.name === defaultName(draft.mode) ? defaultName(mode) : draft.name;
      store.setState({
        draft: { ...withMode(swapsRows ? (setAside ?? fresh(mode)) : draft, mode), name },
        setAside: swapsRows ? draft : setAside,
        showsProblems: false,
      });
    },
    /** The routine; or undefined, with the reasons shown at their fields. */
    read() {
      const { problems } = allProblemsOf(store.getState());
      store.setState({ showsProblems: problems !== undefined });
      const [field] = Object.keys(problems ?? {});
      if (field) {
        store.setState({ openId: rows().find(row => isFieldOfRow(row, field))?.id });
        inputs.focus(field);
      }
      return problems ? undefined : readDraft(store.getState().draft).value;
    },
  };
}

export function useFieldError(store: DraftStore, field: string): string | undefined {
  const { problem } = useWords();
  return useStore(store, state => problem(problemsOf(state)?.[field]));
}
