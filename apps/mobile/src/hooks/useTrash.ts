import type { Address } from '@tracker/core/results/result';
import { useWords } from '@/i18n/words';
import { findDigest, moveToTrash } from '@/stores/history';
import { askFirst } from '@/stores/question';

/** Moves a workout to the trash, after `leave`. One person's result takes its class along, so that asks first. */
export function useTrash() {
  const { t } = useWords();
  return ({ workoutId, personId }: Address, leave?: () => void) => {
    function trash() {
      leave?.();
      moveToTrash(workoutId);
    }
    if (personId === undefined) return trash();
    const whole = findDigest(workoutId);
    askFirst({
      title: t('history.trashClass'),
      body: t('history.trashClassBody', { name: whole?.name, people: whole?.people.length }),
      confirmLabel: t('history.moveToTrash'),
      onConfirm: trash,
    });
  };
}
