import {
  RACE_STATIONS,
  type Division,
  type Item,
  type RaceField,
  type RaceStation,
  type Routine,
  type Scaling,
  type Target,
} from '../formats/schemas';
import { exercisesOf } from './routine';

type StationStandard = { name: string; target: Target; loads?: Partial<Record<Division, number>> };

export const meters = (value: number): Target => ({ value, unit: 'meters' });
const loads = (light: number, middle: number, heavy: number) => ({
  openWomen: light,
  openMen: middle,
  proWomen: middle,
  proMen: heavy,
});

export const RUN_TARGET = meters(1000);

export const RACE_STANDARD: Record<RaceStation, StationStandard> = {
  ski: { name: 'Ski erg', target: meters(1000) },
  sledPush: { name: 'Sled push', target: meters(50), loads: loads(102, 152, 202) },
  sledPull: { name: 'Sled pull', target: meters(50), loads: loads(78, 103, 153) },
  burpees: { name: 'Burpee broad jumps', target: meters(80) },
  row: { name: 'Row', target: meters(1000) },
  carry: { name: 'Farmers carry', target: meters(200), loads: loads(16, 24, 32) },
  lunges: { name: 'Sandbag lunges', target: meters(100), loads: loads(10, 20, 30) },
  wallBalls: { name: 'Wall balls', target: { value: 100, unit: 'reps' }, loads: loads(4, 6, 9) },
};

// eslint-disable-next-line no-restricted-syntax -- the spec sets races apart by their mode
export const isRace = ({ mode }: Pick<Routine, 'mode'>) => mode === 'race';

export function standardOf({ slot }: Pick<Item, 'slot'>): StationStandard | undefined {
  return slot && slot !== 'run' ? RACE_STANDARD[slot] : undefined;
}

/** In English. */
export const slotName = (slot: string) => RACE_STANDARD[slot as RaceStation]?.name ?? 'Run';

export function isLoadPerHand({ slot }: Pick<Item, 'slot'>): boolean {
  return slot === 'carry';
}

/** A race's carry is given for each hand. */
export const loadOf = ({ slot, load }: Pick<Item, 'slot' | 'load'>) =>
  load && isLoadPerHand({ slot }) ? { ...load, count: 2 } : load;

/** The 16 exercises of a race, with the bases and loads of `remembered` where it has them. */
export function raceExercises(newId: () => string, remembered: readonly Item[] = []): Item[] {
  return RACE_STATIONS.flatMap((slot): Item[] => {
    const { name, target } = RACE_STANDARD[slot];
    const station = remembered.find(exercise => exercise.slot === slot) ?? {
      name,
      kind: 'station',
      target,
      slot,
    };
    return [
      { id: newId(), name: 'Run', kind: 'run', target: RUN_TARGET, slot: 'run' },
      { ...station, id: newId() },
    ];
  });
}

/** The race with the loads of a division, or with none. */
export function withDivision(race: Routine, division: Division | undefined): Routine {
  const items = exercisesOf(race).map((exercise): Item => {
    const value = division && standardOf(exercise)?.loads?.[division];
    return { ...exercise, load: value ? { value, unit: 'kg' } : undefined };
  });
  return { ...race, division, blocks: [{ items, rounds: 1 }] };
}

const DIVISION_FIELDS: Record<Division, RaceField> = {
  openWomen: 'women',
  openMen: 'men',
  proWomen: 'women',
  proMen: 'men',
  doubles: 'doubles',
};

export const fieldOfDivision = (division: Division | undefined) =>
  division && DIVISION_FIELDS[division];

export function scalingKey({ stationPct, runPct }: Scaling): string {
  return `${stationPct}/${runPct}`;
}
