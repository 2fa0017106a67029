import type { Plan } from '@tracker/core';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '@/navigation/routes';
import { startWorkout } from '@/services/liveRunner';
import { askFirst } from '@/stores/question';

/** Starts a plan and calls `onStarted`, or offers the way back to the workout that is already live. */
export function useStartWorkout() {
  const { t } = useTranslation();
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
