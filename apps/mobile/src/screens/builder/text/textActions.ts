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

export async function pasteText(store: DraftStore, { t }: Words) {
  const text = await copiedText();
  if (isBlank(text)) toast.error(t('text.nothingCopied'));
  // The field is still open to the system's own Paste.
  store.editText(isBlank(text) ? (store.getState().text ?? '') : text);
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

export function closeText(store: DraftStore, words: Words) {
  const close = () => fillForm(store, words, undefined);
  if (!isNew(store, words)) return close();
  askFirst({
    title: words.t('text.leave'),
    body: words.t('text.leaveBody'),
    confirmLabel: words.t('builder.discard'),
    cancelLabel: words.t('builder.keepEditing'),
    onConfirm: close,
  });
}
