import type { Workout } from '@tracker/core';
import { useEffect, useState } from 'react';
import { loadHeart, type HeartResult } from '@/services/heart';
import { usePreferences } from '@/stores/preferences';

/** Undefined while loading, and for good when heart rate is off, denied or unavailable. */
export function useHeart(workout: Workout): HeartResult | undefined {
  const isEnabled = usePreferences(preferences => preferences.heartRateEnabled);
  const [loaded, setLoaded] = useState<{ workout: Workout; result?: HeartResult }>();
  useEffect(() => {
    if (!isEnabled) return;
    let isCurrent = true;
    void loadHeart(workout).then(result => isCurrent && setLoaded({ workout, result }));
    return () => {
      isCurrent = false;
    };
  }, [workout, isEnabled]);
  return isEnabled && loaded?.workout === workout ? loaded.result : undefined;
}
