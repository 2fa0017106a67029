import { sum } from '../collections';
import { TIMING_PRESETS } from '../draft/presets';
import type { Block, Item } from '../formats/schemas';
import { LIMITS } from '../limits';
import { isRest, restAfter, takesWhatIsLeft } from '../plan/routine';
import type { Settings } from './headings';
import type { Laid } from './layout';
import type { Entry } from './outline';
import type { Asker, Spot } from './questions';

export type Maker = Asker & { itemFrom(entry: Entry, settings: Settings): Item };

const { work, rest, rounds: TABATA_ROUNDS } = TIMING_PRESETS.tabata;

export const timingOf = ({ exercise }: Entry, { timing }: Settings) =>
  exercise.timing ?? timing ?? [work, rest];

export const spotOf = ({ heading, entries }: Laid) => (heading ?? entries[0]) as Spot;

const secondsIn = (items: readonly Item[]) => sum(items.map(({ durationSec = 0 }) => durationSec));

const isNumbered = ({ entries }: Laid) => entries.some(({ line }) => line.bullet === 'number');

/** Just past the limit, there are enough for the form to refuse them. */
export function copies(block: Block, count: number, restSec?: number, afterSec?: number): Block[] {
  const most = Math.ceil(LIMITS.exercises / block.items.length) + LIMITS.sets;
  return Array.from({ length: Math.max(1, Math.min(count, most)) }, (_, index) => ({
    ...block,
    items: block.items.map(item => ({ ...item, id: `${item.id}-${index}` })),
    restAfterSec: index < count - 1 ? restSec : afterSec,
  }));
}

/** How often `roundSec` fits into the time that was given. Rounds that were given must agree. */
function roundsIn(section: Laid, roundSec: number, maker: Maker): number | undefined {
  const { totalSec, rounds } = section.settings;
  if (!totalSec) return rounds;
  const count = totalSec / roundSec;
  if (!Number.isInteger(count) || (rounds ?? count) !== count)
    maker.doubt(spotOf(section), 'order');
  return Math.ceil(count);
}

/** Whether each exercise has a turn of its own, or all are done each time. */
function takesTurns(section: Laid, maker: Maker): boolean {
  const { entries, settings } = section;
  const { isEmom = false, isInTurn, totalSec = 0, rounds, everySec = 60 } = settings;
  const isTurn = ({ exercise, marker }: Entry) => marker ?? (exercise.isRest && !exercise.restSec);
  const roundSec = entries.length * everySec;
  if (isInTurn || entries.some(isTurn)) return true;
  if (entries.length === 1) return isEmom;
  if (totalSec && rounds) return totalSec === rounds * roundSec;
  if (isEmom === isNumbered(section)) return isEmom;
  const couldBe = totalSec % roundSec === 0 && entries.every(({ follows }) => follows !== 'and');
  return couldBe && maker.ask(spotOf(section), 'emom') === 'inTurn';
}

/** "x 12" may count turns or rounds, and a turn has room for one exercise. */
function hasClearTurns({ settings: { totalSec, isRepeat, rounds, sets }, entries }: Laid): boolean {
  const count = isRepeat ? rounds : rounds ? undefined : sets;
  const mayCountTurns = !totalSec && count && entries.length > 1 && count % entries.length === 0;
  const markers = entries.filter(({ exercise }) => !exercise.isRest).map(({ marker }) => !marker);
  return !mayCountTurns && new Set(markers).size <= 1;
}

/** "EMOM 12", "every 3:00 for 8 rounds". */
export function onTheClock(section: Laid, own: Item[], maker: Maker): Block[] {
  const { settings, betweenSec, setRestSec, afterSec } = section;
  const { everySec = 60, sets, capSec } = settings;
  const isInTurn = takesTurns(section, maker);
  const items = own.map(item =>
    isRest(item) && isInTurn ? { ...item, durationSec: item.durationSec ?? everySec } : item,
  );
  const turnsSec = secondsIn(
    items.map(item => (isRest(item) ? item : { ...item, durationSec: everySec })),
  );
  const rounds = roundsIn(section, isInTurn ? turnsSec : everySec, maker);
  if (!(rounds ?? sets) || betweenSec || capSec || (isInTurn && !hasClearTurns(section)))
    maker.doubt(spotOf(section), 'order');
  const block: Block = {
    items,
    rounds: rounds ?? sets ?? 1,
    clocks: isInTurn ? 'exercise' : 'round',
    everySec,
  };
  return copies(block, (rounds && sets) ?? 1, setRestSec, afterSec);
}

/** An AMRAP has one round if its max exercise fills the time. Otherwise that exercise ends with Next. */
function withOpenMax(section: Laid, items: Item[], maker: Maker): Item[] {
  const entry = section.entries[items.findIndex(takesWhatIsLeft)];
  if (!entry || items.length === 1 || entry.exercise.fills || maker.ask(entry, 'max') === 'fills')
    return items;
  return items.map(item =>
    takesWhatIsLeft(item)
      ? { ...item, maxUnit: undefined, note: [item.note, 'max'].filter(Boolean).join(', ') }
      : item,
  );
}

/** "AMRAP 20", "in 5 minutes", and several of those. */
export function againstTheClock(section: Laid, own: Item[], maker: Maker): Block[] {
  const { settings, betweenSec, setRestSec, afterSec } = section;
  const { amrapSec, windowSec, totalSec, capSec, rounds = 1, sets = 1, isOneTap = true } = settings;
  const count = rounds * sets;
  // Numbered lines under "5 x 6 min AMRAP" may be the five of them.
  if (count > 1 ? isNumbered(section) : capSec) maker.doubt(spotOf(section), 'order');
  const items = windowSec ? own : withOpenMax(section, own, maker);
  const open = windowSec ? {} : ({ isOpen: true, isOneTap: isOneTap || undefined } as const);
  const block: Block = {
    items,
    rounds: 1,
    capSec: [amrapSec, windowSec, totalSec].find(Boolean),
    ...open,
  };
  if (count === 1) return copies({ ...block, restBetweenSec: betweenSec }, 1, undefined, afterSec);
  const end = items.findLastIndex(item => !isRest(item)) + 1;
  const restSec = [secondsIn(items.slice(end)), betweenSec, setRestSec, afterSec].find(Boolean);
  return copies({ ...block, items: items.slice(0, end || undefined) }, count, restSec, afterSec);
}

/** Only an interval keeps an exercise's target beside its time. */
function timedItems(entry: Entry, settings: Settings, maker: Maker, isInterval: boolean): Item[] {
  const [workSec = 0, restSec] = timingOf(entry, settings);
  const item = maker.itemFrom(entry, settings);
  if (!isInterval && (item.target ?? isRest(item))) maker.doubt(entry, 'order');
  const target =
    isInterval || item.maxUnit ? item.target : ({ value: workSec, unit: 'seconds' } as const);
  return [
    { ...item, target, durationSec: workSec },
    ...(restSec ? [restAfter(item, restSec)] : []),
  ];
}

export const isOneByOne = (section: Laid, maker: Maker) =>
  !!section.settings.isTabata &&
  section.entries.length > 1 &&
  (!!section.settings.stations || maker.ask(spotOf(section), 'tabata') === 'oneByOne');

/** "40 s on / 20 s off". Only sets have a rest between them. */
export function onAndOff(section: Laid, maker: Maker, isInterval: boolean): Block[] {
  const { settings, entries, betweenSec, afterSec, setRestSec: restSec = betweenSec } = section;
  const { isTabata, isEmom, rotates, sets } = settings;
  const turns = entries.map(entry => timedItems(entry, settings, maker, isInterval));
  const items = turns.flat();
  const given = roundsIn(section, secondsIn(items), maker);
  if (isOneByOne(section, maker))
    return turns.map((own, index) => ({
      items: own,
      rounds: given ?? sets ?? TABATA_ROUNDS,
      restAfterSec: index < turns.length - 1 ? restSec : afterSec,
    }));
  const rounds = given ?? (isTabata && TABATA_ROUNDS);
  const count = rounds ?? sets ?? 1;
  const [each, all] = rounds && sets ? [rounds, sets] : restSec ? [1, count] : [count, 1];
  return copies(
    { items, rounds: each, clocks: isEmom && 'exercise', rotates },
    all,
    restSec,
    afterSec,
  );
}
