import {
  isOwnerAlone,
  peopleKey,
  personKey,
  rememberExercises,
  rulesOf,
  withRemembered,
  type Goal,
  type Person,
  type Preferences,
  type Routine,
  type Who,
} from '@tracker/core';
import { create } from 'zustand';
import { database } from './database';

export const usePreferences = create<Preferences>(database.preferences.read);

/** A tab that waited for the data has older ones. */
export const reloadPreferences = () => usePreferences.setState(database.preferences.read(), true);

export function setPreferences(changes: Partial<Preferences>) {
  usePreferences.setState(changes);
  database.preferences.write(usePreferences.getState());
}

/** A goal belongs to one person, or one pair. */
export const goalIn = ({ raceGoals }: Preferences, people: readonly Person[]): Goal | undefined =>
  raceGoals[peopleKey(people)];

export function rememberGoal(people: readonly Person[], goal: Goal) {
  setPreferences({
    raceGoals: { ...usePreferences.getState().raceGoals, [peopleKey(people)]: goal },
  });
}

/** Nobody is remembered until there has been a group. */
export function rememberPeople({ participants, ownPace }: Who) {
  const { people } = usePreferences.getState();
  const isGroup = participants.length > 1;
  if (!isGroup && (people.length === 0 || isOwnerAlone(participants))) return;
  const lastPace = ownPace && { gapSec: ownPace.gapSec, isFinishOnly: ownPace.isFinishOnly };
  setPreferences({
    people: withRemembered(people, participants),
    ...(isGroup && { lastGroup: participants.map(personKey), lastPace }),
  });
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
