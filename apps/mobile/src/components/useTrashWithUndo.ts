import { useCallback } from 'react';
import { toast } from 'sonner-native';
import { useWords } from '@/i18n/words';
import { moveToTrash, restoreWorkout } from '@/stores/history';

export function useTrashWithUndo() {
  const { t } = useWords();
  return useCallback(
    (workoutId: string) => {
      moveToTrash(workoutId);
      const undo = () => {
        restoreWorkout(workoutId);
        toast.dismiss(id);
      };
      const id = toast(t('history.trashed'), {
        position: 'bottom-center',
        action: { label: t('common.undo'), onClick: undo },
      });
    },
    [t],
  );
}
