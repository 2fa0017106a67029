import { readDraft } from '@tracker/core/draft/draft';
import type { Mode } from '@tracker/core/formats/schemas';
import { isBlank } from '@tracker/core/input/text';
import type { Answer, Answers } from '@tracker/core/text/questions';
import { readText } from '@tracker/core/text/readText';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useWords } from '@/i18n/words';
import { usePreferences } from '@/stores/preferences';
import type { DraftStore } from '../draftStore';
import { isEmptyDraft } from './textActions';

/** A template's name stays unless the text has a title, and so does one that was typed into an empty form. */
function nameFor(store: DraftStore, mode: Mode): string {
  const { draft } = store.getState();
  const isOwn = draft.name !== store.defaultName(draft.mode) && !isBlank(draft.name);
  return isOwn && (isEmptyDraft(draft) || store.isTemplate) ? draft.name : store.defaultName(mode);
}

/** The Text view's text, what is understood of it, and what is still to be settled. */
export function useTextReading(store: DraftStore) {
  const { language } = useWords();
  const text = useStore(store, state => state.text) ?? '';
  const side = usePreferences(({ pairSide }) => pairSide);
  const [answers, setAnswers] = useState<Answers>({});
  const { value, problem } = readText(text, {
    language,
    side,
    answers,
    defaultName: mode => nameFor(store, mode),
  });
  const { questions = [], pair, draft } = value ?? {};
  const reading = draft && readDraft(draft);
  return {
    text,
    side,
    pair,
    questions,
    draft,
    reading,
    /** Of the text itself. */
    problem,
    /** What keeps it out of the form. */
    obstacle: problem ?? reading?.problems?.rows,
    openCount: questions.filter(({ answer }) => !answer).length + (pair && !side ? 1 : 0),
    answer: (key: string, answer: Answer) => setAnswers({ ...answers, [key]: answer }),
  };
}
