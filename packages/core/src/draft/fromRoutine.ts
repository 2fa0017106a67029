import type { Draft, DraftRow } from '../formats/draftSchemas';
import type { Block, Item, Routine } from '../formats/schemas';
import { exercisesIn, isPlainList, restSecAfter } from '../plan/routine';
import { formatSeconds } from '../seconds';
import { FORMS } from './forms';
import { usualUnit } from './rows';

const timeText = (seconds: number | undefined) =>
  seconds ? formatSeconds(Math.ceil(seconds)) : '';

function targetText({ kind, target, ladder, maxUnit, durationSec }: Item): string {
  if (maxUnit || kind === 'rest') return timeText(durationSec);
  const values = ladder ?? (target ? [target.value] : []);
  return values
    .map(target?.unit === 'seconds' && values.some(value => value >= 60) ? timeText : String)
    .join('-');
}

export function rowFrom(item: Item, restSec = 20): DraftRow {
  const { id, name, kind, slot, target, maxUnit, load, note, durationSec } = item;
  const unit = maxUnit ?? target?.unit ?? usualUnit(kind);
  return {
    id,
    name,
    kind,
    slot,
    unit,
    note,
    hasOwnUnit: unit !== usualUnit(kind),
    target: targetText(item),
    load: load ? `${load.count ? `${load.count}x` : ''}${load.value}` : '',
    loadUnit: load?.unit,
    isMax: maxUnit && true,
    waitsForNext: target?.unit === 'seconds' && durationSec === undefined,
    work: String(durationSec ?? 40),
    rest: String(restSec),
  };
}

export function headerFrom(id: string, block: Omit<Block, 'items'> = { rounds: 1 }): DraftRow {
  const { rounds, isOpen, clocks, everySec = 60, role } = block;
  return {
    ...rowFrom({ id, name: '', kind: 'station' }),
    kind: 'block',
    type: isOpen
      ? 'amrap'
      : clocks
        ? ({ exercise: 'emom', round: 'every' } as const)[clocks]
        : 'rounds',
    rounds: isOpen ? '1' : String(rounds),
    between: timeText(block.restBetweenSec),
    cap: timeText(block.capSec),
    every: timeText(everySec),
    after: timeText(block.restAfterSec),
    isOneTap: block.isOneTap ?? (isOpen && false),
    role,
  };
}

export function draftFrom({ blocks, ...routine }: Routine): Draft {
  const [first] = blocks;
  const draft = {
    ...routine,
    awaitsLoads: routine.division === undefined,
    rounds: String(first.rounds),
  };
  if (FORMS[routine.mode].isTimed)
    return {
      ...draft,
      isEmom: first.clocks && true,
      sets: String(blocks.length),
      setRest: timeText(first.restAfterSec),
      rotates: first.rotates,
      rows: exercisesIn(first).map(item => rowFrom(item, restSecAfter(item, first.items))),
    };
  const rowsOf = ({ items }: Block) => items.map(item => rowFrom(item));
  if (isPlainList({ blocks })) return { ...draft, rows: rowsOf(first) };
  return {
    ...draft,
    rounds: '1',
    rows: blocks.flatMap((block, index) => [headerFrom(`block ${index}`, block), ...rowsOf(block)]),
  };
}
