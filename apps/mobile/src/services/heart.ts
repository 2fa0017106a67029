import {
  bestCovered,
  heartRangeOf,
  heartReport,
  isOwnerAlone,
  isPersonal,
  recordIdOf,
  samplesIn,
  type HeartReport,
  type Workout,
} from '@tracker/core';
import { heartSource } from '@/device/heart/source';
import type { HeartAccess } from '@/device/heart/types';
import { loadSamples, storeSamples } from '@/device/heart/vault';
import { findDigest } from '@/stores/history';
import { setPreferences, usePreferences } from '@/stores/preferences';

/** `report` is missing when there are no samples; `hasFailed` says that there may be some all the same. */
export type HeartResult = { report?: HeartReport; hasFailed?: boolean };

function noteAccess(access: HeartAccess) {
  if (access === 'unavailable' || access === usePreferences.getState().healthPermission) return;
  setPreferences({ healthPermission: access });
}

export async function enableHeartRate(): Promise<HeartAccess> {
  const access = await heartSource.requestAccess();
  noteAccess(access);
  setPreferences({ heartRateEnabled: access === 'granted' });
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
 * Undefined when heart rate is off, denied or unavailable. The health store is
 * read every time, because watches sync late; it never replaces more with less.
 */
export async function loadHeart(workout: Workout): Promise<HeartResult | undefined> {
  const recordId = recordIdOf(workout.id);
  // In a class at their own pace, the beats go with the owner's own phases.
  if (workout.ownPace || (isPersonal(workout.id) && !isOwnerAlone(workout.participants)))
    return undefined;
  // When an entered race took place is not known.
  if (!usePreferences.getState().heartRateEnabled || workout.isEntered) return undefined;
  const range = heartRangeOf(workout);
  const [stored, reading] = await Promise.all([
    loadSamples(recordId),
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
      recordId,
      [...samples, ...later],
      () => findDigest(workout.id) !== undefined,
    );
  return { report: heartReport(workout, samples), hasFailed: reading.hasFailed };
}
