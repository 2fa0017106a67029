import { exerciseKey, groupBy, type Routine } from '@tracker/core';
import { create } from 'zustand';
import type { Preferences } from '@/data/preferences';
import { database } from './database';

const REMEMBERED_EXERCISES = 40;

export const usePreferences = create<Preferences>(() => database.preferences.read());

export function setPreferences(changes: Partial<Preferences>) {
  usePreferences.setState(changes);
  database.preferences.write(usePreferences.getState());
}

/** Feeds the next builder: its suggestions, or a race's bases and loads. */
export function rememberRoutine({ mode, exercises }: Routine) {
  if (mode === 'race')
    return setPreferences({ raceStations: exercises.filter(({ kind }) => kind === 'station') });
  const byName = groupBy([...exercises, ...usePreferences.getState().usedExercises], ({ name }) =>
    exerciseKey(name),
  );
  setPreferences({
    usedExercises: [...byName.values()]
      .flatMap(group => group.slice(0, 1))
      .slice(0, REMEMBERED_EXERCISES),
  });
}
