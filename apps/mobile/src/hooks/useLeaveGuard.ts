import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useWords } from '@/i18n/words';
import { askFirst } from '@/stores/question';
import { useAppNavigation } from '@/navigation/routes';

/** Asks before edits are lost. Returns a way to leave without the question, once they are used. */
export function useLeaveGuard(hasEdits: boolean, whatIsLost: string, onLeave?: () => void) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const isReleased = useRef(false);

  usePreventRemove(hasEdits, ({ data }) => {
    function leave() {
      onLeave?.();
      navigation.dispatch(data.action);
    }
    if (isReleased.current) return leave();
    askFirst({
      title: t('builder.leave'),
      body: whatIsLost,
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
