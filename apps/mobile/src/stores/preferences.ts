import { rememberExercises, rulesOf, type Preferences, type Routine } from '@tracker/core';
import { create } from 'zustand';
import { database } from './database';

export const usePreferences = create<Preferences>(database.preferences.read);

/** A tab that waited for the data has older ones. */
export const reloadPreferences = () => usePreferences.setState(database.preferences.read(), true);

export function setPreferences(changes: Partial<Preferences>) {
  usePreferences.setState(changes);
  database.preferences.write(usePreferences.getState());
}

/** Feeds the next builder: its suggestions, or a race's bases and loads. */
export function rememberRoutine(routine: Routine) {
  const { exercises, division } = routine;
  setPreferences(
    rulesOf(routine).isCourse
      ? { raceStations: exercises.filter(({ kind }) => kind === 'station'), raceDivision: division }
      : { usedExercises: rememberExercises(exercises, usePreferences.getState().usedExercises) },
  );
}
