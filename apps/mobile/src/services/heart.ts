import {
  bestCovered,
  hasHeartRate,
  heartRangeOf,
  heartReport,
  samplesIn,
  type HeartReport,
} from '@tracker/core/results/heart';
import type { Result } from '@tracker/core/results/result';
import { heartSource } from '@/device/heart/source';
import type { HeartAccess } from '@/device/heart/types';
import { loadSamples, storeSamples } from '@/device/heart/vault';
import { findDigest } from '@/stores/history';
import { setPreferences, usePreferences } from '@/stores/preferences';

/** `report` is missing when there are no samples; `hasFailed` says that there may be some all the same. */
export type HeartResult = { report?: HeartReport; hasFailed?: boolean };

/** Whether the switch may be on. */
export const mayRead = (access: HeartAccess) => access === 'granted' || access === 'undisclosed';

function noteAccess(access: HeartAccess) {
  if (access === 'unavailable' || access === usePreferences.getState().healthPermission) return;
  setPreferences({ healthPermission: access });
}

export async function enableHeartRate(): Promise<HeartAccess> {
  const access = await heartSource.requestAccess();
  noteAccess(access);
  setPreferences({ heartRateEnabled: mayRead(access) });
  return access;
}

/** Catches up with a grant that was given or revoked in the system's settings. */
export async function checkHeartAccess(): Promise<HeartAccess> {
  const access = await heartSource.access();
  if (access === 'granted' || usePreferences.getState().healthPermission !== 'notAsked')
    noteAccess(access);
  return access;
}

export const openHealthSettings = () => heartSource.openSettings();

/**
 * Undefined when heart rate is off or not known to be granted. The health store is
 * read every time, because watches sync late; it never replaces more with less.
 */
export async function loadHeart(result: Result): Promise<HeartResult | undefined> {
  if (!usePreferences.getState().heartRateEnabled || !hasHeartRate(result)) return undefined;
  const { workoutId } = result;
  const range = heartRangeOf(result);
  const [stored, reading] = await Promise.all([
    loadSamples(workoutId),
    heartSource.read(new Date(range.startMs).toISOString(), new Date(range.endMs).toISOString()),
  ]);
  noteAccess(reading.status);
  if (reading.status !== 'granted') return undefined;
  const known = samplesIn(range, stored);
  const samples = bestCovered([known, samplesIn(range, reading.samples)]);
  // What a correction has cut off is kept, since the correction can be taken back.
  const later = stored.filter(({ timeMs }) => timeMs >= range.endMs);
  if (samples !== known)
    await storeSamples(
      workoutId,
      [...samples, ...later],
      () => findDigest(workoutId) !== undefined,
    );
  return { report: heartReport(result, samples), hasFailed: reading.hasFailed };
}
