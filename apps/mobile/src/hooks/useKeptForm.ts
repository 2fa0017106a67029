import { usePreventRemove } from '@react-navigation/native';
import type { LineUp } from '@tracker/core/formats/draftSchemas';
import { useEffect, useRef } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { FormContents, FormName } from '@/data/keptForms';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { forgetForm, keepForm } from '@/stores/keptForms';
import { askFirst } from '@/stores/question';

type KeptForm<Name extends FormName, State> = {
  name: Name;
  store: Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
  contentOf: (state: State) => FormContents[Name];
  /** Its line-up, once that is edited. */
  people?: LineUp;
  /** While a view lies over the form, Back closes that instead. */
  onBack?: () => void;
};

/** Keeps edits through a kill, and asks before they are lost. Returns a way to leave without the question, once they are used. */
export function useKeptForm<Name extends FormName, State extends { isEdited: boolean }>({
  name,
  store,
  contentOf,
  people,
  onBack,
}: KeptForm<Name, State>) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const isReleased = useRef(false);
  const wasKept = useRef(false);

  const hasEdits = useStore(store, state => state.isEdited) || people !== undefined;

  useEffect(() => {
    // Edits can be saved without leaving, as a goal is.
    if (wasKept.current && !hasEdits) forgetForm(name);
    wasKept.current = hasEdits;
    if (!hasEdits) return;
    const keep = () =>
      isReleased.current ||
      keepForm(name, { ...contentOf(store.getState()), ...(people && { people }) });
    keep();
    return store.subscribe(keep);
  }, [hasEdits, name, store, contentOf, people]);

  usePreventRemove(hasEdits || onBack !== undefined, ({ data }) => {
    function leave() {
      isReleased.current = true;
      forgetForm(name);
      navigation.dispatch(data.action);
    }
    if (isReleased.current) return leave();
    if (onBack) return onBack();
    askFirst({
      title: t('builder.leave'),
      body: t(`${name}.leaveBody`),
      confirmLabel: t('builder.discard'),
      cancelLabel: t('builder.keepEditing'),
      onConfirm: leave,
    });
  });

  return (navigate: () => void) => {
    isReleased.current = true;
    navigate();
  };
}
