import { revertWorkout } from '@tracker/core/record/revision';
import type { Result } from '@tracker/core/results/result';
import { Button } from '@tracker/ui';
import { newId } from '@/device/ids';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { reopenWorkout } from '@/services/liveRunner';
import { saveWorkout } from '@/stores/history';
import { useLive } from '@/stores/live';
import { askFirst } from '@/stores/question';

/** One lane of several goes back by itself. */
const revert = ({ workout, lane }: Result) =>
  saveWorkout(
    revertWorkout(workout, workout.recorded.lanes.length > 1 ? lane : undefined, newId()),
  );

/** Back to what was recorded, or into the workout that has just ended. */
export function WayBack({ result }: { result: Result }) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const canReopen = useLive(
    ({ completion }) =>
      completion?.workoutId === result.workoutId && completion.reopening !== undefined,
  );
  if (result.isCorrected)
    return (
      <Button
        size="small"
        look="light"
        icon="again"
        label={t('summary.revert')}
        testID="summary-revert"
        onPress={() =>
          askFirst({
            title: t('summary.revertTitle'),
            body: t('summary.revertBody'),
            confirmLabel: t('summary.revert'),
            onConfirm: () => revert(result),
          })
        }
      />
    );
  return (
    canReopen &&
    result.personId === undefined && (
      <Button
        size="small"
        look="light"
        icon="undo"
        label={t('common.backToWorkout')}
        testID="summary-reopen"
        onPress={() => reopenWorkout() && navigation.replace('Live')}
      />
    )
  );
}
