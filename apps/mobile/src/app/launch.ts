import { create } from 'zustand';
import { dataLock } from '@/device/dataLock';
import { loadFonts } from '@/device/fonts';
import { applyLanguage } from '@/i18n/setUp';
import { startCueScheduler } from '@/services/cueScheduler';
import { startRunner } from '@/services/liveRunner';
import { database } from '@/stores/database';
import { refreshHistory } from '@/stores/history';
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
      startRunner(saved);
      startCueScheduler();
      useLaunchStage.setState('ready');
    },
  });
}
