import type { Item, Unit } from '../formats/schemas';
import { toHundredths } from '../plan/amounts';
import type { Doubt, Exercise } from './exercise';
import { isTimed, type Settings } from './headings';
import { is, isDistance, type Token } from './tokens';
import { isMachine, isWorkWord, namesRun, type Written } from './vocabulary';

/** Below these, `Run 20` could be minutes, `Row 100` calories, and `Plank 2m` minutes. */
const LEAST_METERS = { run: 100, machine: 200, written: 6 };

const LONGEST_LANE = 50;

/** Without a name, a distance is a run. A time takes its name from "Warm-up" or "hard". */
function named(exercise: Exercise, settings: Settings, written: Written): Exercise {
  const { name, notes, amount, recovery, isRepeated } = exercise;
  if (name || !amount) return exercise;
  const isTrack = isRepeated && amount.kind === 'count' && amount.value >= LEAST_METERS.run;
  if (isDistance(amount) || isTrack) return { ...exercise, name: written.run };
  if (amount.kind !== 'time') return exercise;
  if (settings.role) return { ...exercise, name: written[settings.role] };
  if (/^\p{L}[\p{L} ]+$/u.test(notes[0] ?? ''))
    return { ...exercise, name: notes[0] ?? '', notes: notes.slice(1) };
  return recovery || isRepeated ? { ...exercise, name: written.work } : exercise;
}

/** A range is a note. So is a bare pair beside a ladder or a timing, which is a load without its unit. */
function withClearAmount(exercise: Exercise, settings: Settings): Exercise {
  const { amount, notes, unit } = exercise;
  const isLoad =
    amount?.pair && is(amount, 'count') && !unit && (settings.ladder ?? isTimed(settings));
  return amount && (isLoad || amount.kind === 'range')
    ? { ...exercise, amount: undefined, notes: [amount.text, ...notes] }
    : exercise;
}

/** `Plank 2m` may be minutes, `15 ft rope climb` a height, and `30:30` seconds on and off. */
const couldBeOther = ({ value, looseSec, isConverted, text }: Token) =>
  (!!(looseSec ?? isConverted) && value < LEAST_METERS.written) || /^[2-5]\d:[1-5][05]$/.test(text);

type Demand = Pick<Item, 'target' | 'ladder' | 'maxUnit' | 'durationSec'> & { doubt?: Doubt };

function maxOf({ name, amount, unit, isRun }: Exercise, settings: Settings): Demand {
  const scored = settings.unit === 'reps' ? undefined : settings.unit;
  return {
    maxUnit: unit ?? scored ?? (isRun ? 'meters' : isMachine(name) ? 'calories' : 'reps'),
    durationSec: amount?.value,
    doubt: amount && amount.kind !== 'time' ? 'amount' : undefined,
  };
}

function unitOf(
  { name, amount, unit, isRun }: Exercise,
  settings: Settings,
  values: number[],
): Unit | undefined {
  const said = (amount?.unit as Unit | undefined) ?? unit ?? (amount ? undefined : settings.unit);
  if (said) return said;
  if (!isRun && !isMachine(name)) return values.every(Number.isInteger) ? 'reps' : undefined;
  return Math.min(...values) >= LEAST_METERS[isRun ? 'run' : 'machine'] ? 'meters' : undefined;
}

function targetOf(exercise: Exercise, settings: Settings, ladder: number[] | undefined): Demand {
  const { amount, waits, times = 1 } = exercise;
  const values = ladder ?? (amount ? [amount.value] : []);
  const [value] = values;
  if (value === undefined) return {};
  const unit = unitOf(exercise, settings, values);

  return {
    target: { value: toHundredths(value * times), unit: unit ?? 'reps' },
    ladder,
    durationSec: unit === 'seconds' && !waits ? value : undefined,
    doubt: !unit || (amount && couldBeOther(amount)) ? 'amount' : undefined,
  };
}

function demandOf(exercise: Exercise, settings: Settings): Demand {
  const { amount, isMax, unit } = exercise;
  const ladder = amount ? amount.rungs : settings.ladder;
  const isOpen = !ladder && (!amount || amount.kind === 'time');
  return isMax || (isOpen && (unit ?? settings.isScored))
    ? maxOf(exercise, settings)
    : targetOf(exercise, settings, ladder);
}

/** What was converted or multiplied stays as it was written. So does how to spend a rest. */
function noteOf({ amount, times, notes, recovery }: Exercise): string | undefined {
  const original =
    (times ?? amount?.isConverted) && [times, amount?.text].filter(Boolean).join(' × ');
  const ofRest = recovery?.isRest ? recovery.notes : [];
  return [original, ...notes, ...ofRest].filter(Boolean).join(', ') || undefined;
}

const isLength = (amount: Token | undefined) =>
  amount?.unit === 'meters' && amount.value <= LONGEST_LANE;

/** Inside a block, `2x12.5m` is one distance. Sets inside rounds are more than blocks can say. */
export function itemOf(
  id: string,
  own: Exercise,
  settings: Settings,
  written: Written,
): Item & { doubt?: Doubt } {
  if (own.isRest) return { id, name: '', kind: 'rest', durationSec: own.restSec };
  const exercise = withClearAmount(named(own, settings, written), settings);
  const { name, amount, times, load, isSure, recovery, isRun = namesRun(name) } = exercise;
  const { doubt, ...demand } = demandOf({ ...exercise, isRun }, settings);
  const isUnnamed = isTimed(settings) && !isSure && isWorkWord(name);
  const isNested = times && (recovery ?? !isLength(amount));
  return {
    id,
    name: isUnnamed ? '' : name,
    kind: isRun ? 'run' : 'station',
    ...demand,
    load,
    note: noteOf(exercise),
    doubt: isSure || isUnnamed ? undefined : isNested ? 'order' : name ? doubt : 'unclear',
  };
}
