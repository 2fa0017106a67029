import { bestCovered, heartReport, type HeartReport, type Workout } from '@tracker/core';
import { heartSource } from '@/device/heart/source';
import type { HeartAccess } from '@/device/heart/types';
import { loadSamples, storeSamples } from '@/device/heart/vault';
import { readWorkout } from './history';
import { setPreferences, usePreferences } from './preferences';

/** `report` is missing when there are no samples. */
export type HeartResult = { report?: HeartReport };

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
  if (!usePreferences.getState().heartRateEnabled) return undefined;
  const [stored, reading] = await Promise.all([
    loadSamples(workout.id),
    heartSource.read(workout.startedAt, workout.endedAt),
  ]);
  noteAccess(reading.status);
  if (reading.status !== 'granted') return undefined;
  const samples = bestCovered([stored, reading.samples]);
  if (samples !== stored)
    await storeSamples(workout.id, samples, () => readWorkout(workout.id) !== undefined);
  return { report: heartReport(workout, samples) };
}
