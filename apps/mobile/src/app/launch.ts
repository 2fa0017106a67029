import { Platform } from 'react-native';
import { create } from 'zustand';
import { dataLock } from '@/device/dataLock';
import { loadFonts } from '@/device/fonts';
import { applyLanguage } from '@/i18n/setUp';
import { matchLockScreen } from '@/screens/live/lockScreen';
import { startCueScheduler } from '@/services/cueScheduler';
import { startRunner } from '@/services/liveRunner';
import { database } from '@/stores/database';
import { refreshHistory } from '@/stores/history';
import { useLive } from '@/stores/live';
import { reloadPreferences, usePreferences } from '@/stores/preferences';

export const useLaunchStage = create<'starting' | 'elsewhere' | 'ready'>(() => 'starting');

/** Runs once, outside React, so that no render error can stop a workout. */
export function launch() {
  loadFonts();
  applyLanguage(usePreferences.getState().language);
  usePreferences.subscribe(({ language }) => applyLanguage(language));
  dataLock.request({
    onHeldElsewhere: () => useLaunchStage.setState('elsewhere'),
    onHeld() {
      reloadPreferences();
      const saved = database.launch();
      refreshHistory();
      // In a function, so that its modules first run with a workout.
      if (Platform.OS === 'android') useLive.subscribe(() => matchLockScreen());
      startRunner(saved);
      startCueScheduler();
      useLaunchStage.setState('ready');
    },
  });
}
