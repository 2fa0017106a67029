import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { moveToTrash, restoreWorkout } from '@/stores/history';

export function useTrashWithUndo() {
  const { t } = useTranslation();
  return (workoutId: string) => {
    moveToTrash(workoutId);
    const undo = () => {
      restoreWorkout(workoutId);
      toast.dismiss(id);
    };
    const id = toast(t('history.trashed'), {
      position: 'bottom-center',
      action: { label: t('common.undo'), onClick: undo },
    });
  };
}
