import type { Workout } from '@tracker/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import { RECENT_COUNT } from '@/data/workouts';
import { database } from './database';

export type { TrashedWorkout } from '@/data/workouts';

const { workouts } = database;

const CACHED_WORKOUTS = 12;

function snapshot() {
  const digests = workouts.list();
  return {
    digests,
    recent: digests.slice(0, RECENT_COUNT),
    trash: workouts.listTrash(),
    isComplete: workouts.isComplete(),
  };
}

const useHistoryStore = create(snapshot);

export const refreshHistory = () => useHistoryStore.setState(snapshot());

function loadHistory() {
  if (useHistoryStore.getState().isComplete) return;
  workouts.loadAll();
  refreshHistory();
}

export const useRecentWorkouts = () => useHistoryStore(state => state.recent);

/** The whole history. A screen that opens before the warm-up is done paints first, then gets the rest. */
export function useHistory() {
  useEffect(loadHistory, []);
  return useHistoryStore();
}

const cache = new Map<string, Workout>();

/** The same object each time, so that figures derived from it are computed once. */
export function rememberWorkout(workout: Workout): Workout {
  const [oldest] = cache.keys();
  if (oldest && cache.size >= CACHED_WORKOUTS) cache.delete(oldest);
  cache.set(workout.id, workout);
  return workout;
}

export function readWorkout(id: string): Workout | undefined {
  const cached = cache.get(id);
  if (cached) return cached;
  const workout = workouts.read(id);
  return workout && rememberWorkout(workout);
}

export function moveToTrash(id: string) {
  workouts.moveToTrash(id, new Date().toISOString());
  refreshHistory();
}

export function restoreWorkout(id: string) {
  workouts.restore(id);
  refreshHistory();
}

export function purgeWorkouts(ids: readonly string[]) {
  ids.forEach(id => cache.delete(id));
  workouts.purge(ids);
  refreshHistory();
}
