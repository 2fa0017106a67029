import { rememberExercises } from '../draft/catalogue';
import type { Versioned } from '../formats/format';
import { defaultPreferences, type Preferences } from '../formats/records';
import { nameKey } from '../input/text';

type Key = keyof Preferences;

/** True of one phone only. */
const DEVICE_ONLY: readonly Key[] = [
  'heartRateEnabled',
  'healthPermission',
  'hasAskedToNotify',
  'lastBackupAt',
];

/** These say who is who. They are merged first, also where the settings are left out. */
const OF_PEOPLE: readonly Key[] = ['people', 'aliases', 'phoneId'];

/** For those that `merged` would get wrong. */
const OWN_RULES: { [Name in Key]?: (own: Preferences, copy: Preferences) => Preferences[Name] } = {
  usedExercises: (own, copy) => rememberExercises(own.usedExercises, copy.usedExercises),

  lastGroup: (own, copy) => (own.lastGroup.length > 0 ? own : copy).lastGroup,
  lastPace: (own, copy) => (own.lastGroup.length > 0 ? own : copy).lastPace,
  // A goal stays as it is here, and gains a race day if it has none.
  raceGoals: ({ raceGoals: own }, { raceGoals: copy }) =>
    Object.fromEntries(
      Object.entries({ ...own, ...copy }).map(([whose, theirs]) => {
        const goal = (Object.hasOwn(own, whose) && own[whose]) || theirs;
        return [whose, { ...goal, raceDay: goal.raceDay ?? theirs.raceDay }];
      }),
    ),
  // It says whose loads the stations have, so it comes from where they do.
  raceDivision: (own, copy) => (own.raceStations.length > 0 ? own : copy).raceDivision,
};

const isEqual = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

const portableKeys = (preferences: Preferences) =>
  (Object.keys(preferences) as Key[]).filter(key => !DEVICE_ONLY.includes(key));

export function portablePreferences(preferences: Preferences): Partial<Preferences> {
  return Object.fromEntries(portableKeys(preferences).map(key => [key, preferences[key]]));
}

/** Whether reading the record put a default in place of a damaged choice, as it does without a word. */
export function hasFallenBack(preferences: Preferences, record: unknown): boolean {
  const [given, unset] = [(record as Versioned).data as Partial<Preferences>, defaultPreferences()];
  return portableKeys(preferences).some(
    key =>
      given[key] !== undefined &&
      isEqual(preferences[key], unset[key]) &&
      !isEqual(given[key], unset[key]),
  );
}

function entryKey(entry: unknown): string {
  const name = typeof entry === 'string' ? entry : (entry as { name?: unknown }).name;
  return typeof name === 'string' ? nameKey(name) : JSON.stringify(entry);
}

/** Lists and tables gain the entries that they lack. A single choice is taken while it is at its default. */
function merged(own: unknown, copy: unknown, unset: unknown): unknown {
  if (Array.isArray(own) && Array.isArray(copy)) {
    const known = new Set(own.map(entryKey));
    return own.concat(copy.filter(entry => !known.has(entryKey(entry))));
  }
  // The first spread keeps the order, and the last the values.
  if (isEqual(unset, {})) return { ...(own as object), ...(copy as object), ...(own as object) };
  return isEqual(own, unset) ? copy : own;
}

/** Only what the backup's copy would change. */
export function preferenceChanges(own: Preferences, copy: Preferences): Partial<Preferences> {
  const unset = defaultPreferences();
  const values = portableKeys(copy)
    .filter(key => !OF_PEOPLE.includes(key))
    .map(key => {
      const rule = OWN_RULES[key];
      return [key, rule ? rule(own, copy) : merged(own[key], copy[key], unset[key])] as const;
    });
  return Object.fromEntries(values.filter(([key, value]) => !isEqual(value, own[key])));
}
