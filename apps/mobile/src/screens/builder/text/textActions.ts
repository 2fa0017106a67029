import { readDraft } from '@tracker/core/draft/draft';
import { isBlankRow } from '@tracker/core/draft/rows';
import type { Draft } from '@tracker/core/formats/draftSchemas';
import { isBlank } from '@tracker/core/input/text';
import { writeText } from '@tracker/core/text/writeText';
import { toast } from 'sonner-native';
import { copiedText } from '@/device/clipboard';
import type { Words } from '@/i18n/words';
import { askFirst } from '@/stores/question';
import type { DraftStore } from '../draftStore';

export const isEmptyDraft = ({ rows }: Draft) => rows.every(isBlankRow);

/** What the form holds. An empty form leaves the field free for a paste. */
function textOfForm(store: DraftStore, { language }: Words): string {
  const { draft } = store.getState();
  const { value, preview } = readDraft(draft);
  const isUntouched = draft === store.getInitialState().draft && !store.isTemplate;
  return isEmptyDraft(draft) && (isUntouched || !value) ? '' : writeText(preview, language);
}

export const openText = (store: DraftStore, words: Words) =>
  store.setState({ text: textOfForm(store, words) });

export async function pasteText(store: DraftStore, words: Words) {
  const text = await copiedText();
  if (isBlank(text)) toast.error(words.t('text.nothingCopied'));
  // Without anything to paste, the field still opens for the system's own Paste.
  const paste = () => store.editText(isBlank(text) ? (store.getState().text ?? '') : text);
  if (isBlank(text)) paste();
  else unlessTextIsKept(store, words, paste);
}

/** The form stays exactly as it was, unless the text says something else. */
function isNew(store: DraftStore, words: Words): boolean {
  const { text = '' } = store.getState();
  return !isBlank(text) && text !== textOfForm(store, words);
}

export function fillForm(store: DraftStore, words: Words, draft: Draft | undefined) {
  if (draft && isNew(store, words)) store.replace(draft);
  store.setState({ text: undefined });
}

export const closeText = (store: DraftStore, words: Words) =>
  unlessTextIsKept(store, words, () => fillForm(store, words, undefined));

/** Asks before a text of the user's own is lost. */
function unlessTextIsKept(store: DraftStore, words: Words, discard: () => void) {
  if (!isNew(store, words)) return discard();
  askFirst({
    title: words.t('text.leave'),
    body: words.t('text.leaveBody'),
    confirmLabel: words.t('builder.discard'),
    cancelLabel: words.t('builder.keepEditing'),
    onConfirm: discard,
  });
}
