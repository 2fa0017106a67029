import type { Wanted } from '@tracker/core/plan/plan';
import { repeatOf, type Result } from '@tracker/core/results/result';
import { Keyboard } from 'react-native';
import { lockScreen } from '@/device/lockScreen';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { startWorkout } from '@/services/liveRunner';
import { useLive } from '@/stores/live';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { askFirst } from '@/stores/question';
import { listTemplates } from '@/stores/templates';
import { useNamesNow } from './useRoster';

/** The system's question comes once, and before the clock starts. Any answer will do. */
function afterConsent(start: () => void) {
  const { hasAskedToNotify } = usePreferences.getState();
  if (hasAskedToNotify || !lockScreen.needsConsent || useLive.getState().live) return start();
  setPreferences({ hasAskedToNotify: true });
  void lockScreen.askConsent().then(() => useLive.getState().live || start());
}

/** Starts a plan and calls `onStarted`, or offers the way back to the workout that is already live. */
export function useStartWorkout() {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const offerWayBack = () =>
    askFirst({
      title: t('common.alreadyLive'),
      body: t('common.alreadyLiveBody'),
      confirmLabel: t('common.backToWorkout'),
      onConfirm: () => navigation.navigate('Live'),
    });
  return (wanted: Wanted, onStarted: () => void) => {
    Keyboard.dismiss();
    afterConsent(() => (startWorkout(wanted) ? onStarted() : offerWayBack()));
  };
}

/** Starts a past workout anew, or for a group first asks who is there. */
export function useRepeatWorkout() {
  const navigation = useAppNavigation();
  const startWorkout = useStartWorkout();
  const namedNow = useNamesNow();
  return (result: Result, onStarted: () => void) => {
    const { workoutId, personId } = result;
    if (result.people.length > 1) return navigation.navigate('LineUp', { workoutId, personId });
    const people = namedNow(result.people);
    startWorkout({ ...repeatOf(result, listTemplates()), people }, onStarted);
  };
}
