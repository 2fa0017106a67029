import type { Result } from '@tracker/core/results/result';
import { useEffect, useState } from 'react';
import { loadHeart, type HeartResult } from '@/services/heart';
import { usePreferences } from '@/stores/preferences';

/** Undefined while loading, and for good when heart rate is off, denied or unavailable. */
export function useHeart(result: Result): HeartResult | undefined {
  const isEnabled = usePreferences(preferences => preferences.heartRateEnabled);
  const [loaded, setLoaded] = useState<{ result: Result; heart?: HeartResult }>();
  useEffect(() => {
    if (!isEnabled) return;
    let isCurrent = true;
    void loadHeart(result).then(heart => isCurrent && setLoaded({ result, heart }));
    return () => {
      isCurrent = false;
    };
  }, [result, isEnabled]);
  return isEnabled && loaded?.result === result ? loaded.heart : undefined;
}
