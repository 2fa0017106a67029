import { asNamedNow, type Plan, type Workout } from '@tracker/core';
import { Keyboard } from 'react-native';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { startWorkout } from '@/services/liveRunner';
import { askFirst } from '@/stores/question';
import { useRoster } from './useRoster';

/** Starts a plan and calls `onStarted`, or offers the way back to the workout that is already live. */
export function useStartWorkout() {
  const { t } = useWords();
  const navigation = useAppNavigation();
  return (plan: Plan, onStarted: () => void) => {
    Keyboard.dismiss();
    if (startWorkout(plan)) return onStarted();
    askFirst({
      title: t('common.alreadyLive'),
      body: t('common.alreadyLiveBody'),
      confirmLabel: t('common.backToWorkout'),
      onConfirm: () => navigation.navigate('Live'),
    });
  };
}

/** Starts a past workout anew, or for a group first asks who is there. */
export function useRepeatWorkout() {
  const navigation = useAppNavigation();
  const startWorkout = useStartWorkout();
  const roster = useRoster();
  return (workout: Workout, onStarted: () => void) => {
    if (workout.participants.length > 1)
      return navigation.navigate('LineUp', { workoutId: workout.id });
    const participants = workout.participants.map(person => asNamedNow(person, roster));
    startWorkout({ ...workout, participants }, onStarted);
  };
}
