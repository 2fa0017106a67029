import { rememberExercises } from '@tracker/core/draft/catalogue';
import { withRemembered } from '@tracker/core/draft/roster';
import type { Preferences } from '@tracker/core/formats/records';
import type { Goal, Person, Routine } from '@tracker/core/formats/schemas';
import { isOwnerAlone, peopleKey } from '@tracker/core/plan/people';
import { allowsOwnPace, type Who } from '@tracker/core/plan/plan';
import { isRace } from '@tracker/core/plan/race';
import { exercisesOf } from '@tracker/core/plan/routine';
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

export function rememberPeople(people: readonly Person[]) {
  if (!isOwnerAlone(people))
    setPreferences({ people: withRemembered(usePreferences.getState().people, people) });
}

/** A workout that leaves no choice of pace says nothing about the group's. */
export function rememberLineUp({ people, pace }: Who, routine: Routine) {
  rememberPeople(people);
  if (people.length > 1)
    setPreferences({
      lastGroup: people.map(({ id }) => id),
      ...(allowsOwnPace(routine) && { lastPace: pace }),
    });
}

/** Feeds the builder's suggestions. */
export function rememberRoutine(routine: Routine) {
  if (!isRace(routine))
    setPreferences({
      usedExercises: rememberExercises(
        exercisesOf(routine),
        usePreferences.getState().usedExercises,
      ),
    });
}

/** Not for a race that is merely done again. One without stations says nothing about them either. */
export function rememberRaceSetup(routine: Routine) {
  if (isRace(routine) && routine.stationPct > 0)
    setPreferences({
      raceStations: exercisesOf(routine).filter(({ kind }) => kind === 'station'),
      raceDivision: routine.division,
    });
}
