import type { Result } from '@tracker/core/results/result';
import { useEffect, useState } from 'react';
import { onEachVisit } from '@/device/clock';
import { loadHeart, type HeartResult } from '@/services/heart';
import { usePreferences } from '@/stores/preferences';

/** Undefined while loading, and when heart rate is off or not known to be granted. */
export function useHeart(result: Result): HeartResult | undefined {
  const isEnabled = usePreferences(preferences => preferences.heartRateEnabled);
  const [loaded, setLoaded] = useState<{ result: Result; heart?: HeartResult }>();
  useEffect(() => {
    if (!isEnabled) return;
    let latest = 0;
    // The user may have left to sync a watch, and a locked iPhone reads nothing.
    const stopListening = onEachVisit(() => {
      const request = ++latest;
      void loadHeart(result).then(heart => request === latest && setLoaded({ result, heart }));
    });
    return () => {
      latest++;
      stopListening();
    };
  }, [result, isEnabled]);
  return isEnabled && loaded?.result === result ? loaded.heart : undefined;
}
