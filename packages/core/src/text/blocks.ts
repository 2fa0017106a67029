import type { Block, Item, Mode } from '../formats/schemas';
import { LIMITS } from '../limits';
import { isRest } from '../plan/routine';
import {
  againstTheClock,
  copies,
  isOneByOne,
  onAndOff,
  onTheClock,
  spotOf,
  timingOf,
  type Maker,
} from './clockBlocks';
import { isTimed } from './headings';
import type { Laid } from './layout';
import type { Spot } from './questions';

const any = (...values: unknown[]) => values.some(Boolean);

function inRounds(section: Laid, items: Item[], maker: Maker): Block[] {
  const { settings, betweenSec, setRestSec, afterSec } = section;
  const { rounds = settings.ladder?.length, sets, capSec, totalSec } = settings;
  const count = (rounds && sets) ?? 1;
  const hasTwoRests = count === 1 && setRestSec && any(betweenSec, items.slice(-1).some(isRest));
  if (totalSec || hasTwoRests) maker.doubt(spotOf(section), 'order');
  const restBetweenSec = betweenSec ?? (count > 1 ? undefined : setRestSec);
  return copies(
    { items, rounds: rounds ?? sets ?? 1, capSec, restBetweenSec },
    count,
    setRestSec,
    afterSec,
  );
}

function stationBlocks(section: Laid, maker: Maker): Block[] {
  const { settings, entries } = section;
  const { amrapSec, windowSec, totalSec, rounds, sets, everySec, rotates, ladder, capSec } =
    settings;
  const clocks = [amrapSec, windowSec, everySec, isTimed(settings)].filter(Boolean).length;
  if (any(rotates, clocks > 1, isTimed(settings) && any(ladder, capSec)))
    maker.doubt(spotOf(section), 'order');
  if (isTimed(settings)) return onAndOff(section, maker, false);
  const isAmrap = any(amrapSec, windowSec, totalSec && !any(rounds, sets, everySec));
  // "AMRAP 5: burpees" counts burpees.
  const isScored =
    settings.isScored ??
    ((isAmrap &&
      entries.length === 1 &&
      entries.every(({ exercise }) => !exercise.amount && !exercise.isSure)) ||
      undefined);
  const items = entries.map(entry => maker.itemFrom(entry, { ...settings, isScored }));
  return (everySec ? onTheClock : isAmrap ? againstTheClock : inRounds)(section, items, maker);
}

const isWithin = (value: number, { min, max }: { min: number; max: number }) =>
  value >= min && value <= max;

function fitsInterval(section: Laid, maker: Maker): boolean {
  const { settings, entries } = section;
  const { role, capSec, amrapSec, windowSec, everySec, isEmom, ladder, isScored } = settings;
  if (
    !isTimed(settings) ||
    any(role, capSec, amrapSec, windowSec, everySec && !isEmom, ladder, isScored)
  )
    return false;
  return (
    !isOneByOne(section, maker) &&
    entries.every(entry => {
      const [on = 0, off = 0] = timingOf(entry, settings);
      const { isRest: rests, isMax, unit, amount } = entry.exercise;
      return (
        !any(rests, isMax, unit, amount?.rungs) &&
        isWithin(on, LIMITS.workSec) &&
        isWithin(off, LIMITS.restSec)
      );
    })
  );
}

const fitsCircuit = ({ items, rounds, capSec, restBetweenSec, clocks, role }: Block) =>
  rounds <= LIMITS.rounds.circuit &&
  !any(
    capSec,
    restBetweenSec,
    clocks,
    role,
    ...items.map(item => any(isRest(item), item.ladder, item.maxUnit)),
  );

/** Interval and circuit mode are for a text that is nothing else. Station mode holds the rest. */
export function blocksOf(
  sections: readonly Laid[],
  maker: Maker,
): { mode: Mode; blocks: (Block & { spot: Spot })[] } {
  const [only] = sections.length === 1 ? sections : [];
  const isInterval = !!only && fitsInterval(only, maker);
  const blocks = sections.flatMap(section => {
    const { role, isOneTap, stations } = section.settings;
    const count = section.entries.filter(
      ({ exercise }) => !exercise.isRest && !exercise.spread,
    ).length;
    const spot = spotOf(section);
    if ((stations ?? count) !== count) maker.doubt(spot, 'order');
    const own = isInterval ? onAndOff(section, maker, true) : stationBlocks(section, maker);
    return own.map(block => ({ isOneTap: isOneTap || undefined, ...block, role, spot }));
  });
  const isCircuit = only?.settings.isCircuit && blocks.length === 1 && blocks.every(fitsCircuit);
  return { mode: isInterval ? 'interval' : isCircuit ? 'circuit' : 'station', blocks };
}
