import { isSame } from '../collections';
import { FORMS } from '../draft/forms';
import type { Block, Item, Load, Routine, Target } from '../formats/schemas';
import { plainForm } from '../input/text';
import { amountsOf } from '../plan/amounts';
import { exercisesIn, exercisesOf, isByMinutes, isRest, restSecAfter } from '../plan/routine';
import { formatSeconds } from '../seconds';
import { itemOf } from './items';
import { linesOf, readLine } from './lines';
import {
  isKnownExercise,
  isMachine,
  isWorkWord,
  namesRun,
  TEXT_LANGUAGES,
  type TextLanguage,
  type Written,
} from './vocabulary';

const listed = (...parts: (string | false | 0 | undefined)[]) => parts.filter(Boolean).join(', ');
const filled = (phrase: string, ...values: (string | number)[]) =>
  phrase.replace(/#/g, () => String(values.shift()));
const oneLine = (text: string) =>
  plainForm(text)
    .replace(/[\s\x85]+/g, ' ')
    .normalize()
    .trim();
const quoted = (text: string) => `"${oneLine(text).replace(/"/g, '""')}"`;
const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const time = (seconds: number) =>
  seconds < 60
    ? `${seconds} s`
    : seconds % 60 === 0
      ? `${seconds / 60} min`
      : formatSeconds(seconds);

function amountText(
  written: Written,
  { value, unit }: Target | Load,
  rungs = [value],
  isBare = false,
) {
  const joint = rungs.length === 2 || unit === 'kg' ? '→' : '-';
  if (unit === 'seconds' && rungs.length === 1 && Number.isInteger(value)) return time(value);
  const numbers = rungs.map(rung => String(rung).replace('.', written.decimal)).join(joint);
  return isBare ? numbers : `${numbers} ${written.units[unit]}`;
}

type Quoting = { name?: boolean; note?: boolean };

/** What stands before the name. Reps need no unit, unless the name suggests another. */
function leadOf(
  written: Written,
  { name, kind, target, ladder, maxUnit, durationSec }: Item,
  isQuoted = false,
) {
  if (maxUnit) return durationSec && time(durationSec);
  if (!target || isWeight(target, ladder)) return undefined;
  const isWhole = (ladder ?? [target.value]).every(Number.isInteger);
  const isBare =
    target.unit === 'reps' && isWhole && !isQuoted && kind !== 'run' && !isMachine(name);
  return amountText(written, target, ladder, isBare);
}

/** It would be read as a load. */
const isWeight = (target: Target, ladder: unknown) => target.unit === 'kg' && !ladder;

function detailsOf(written: Written, { name, kind, target, ladder, maxUnit, load }: Item) {
  return listed(
    target && isWeight(target, ladder) && filled(written.target, amountText(written, target)),
    maxUnit && filled(written.max, written.units[maxUnit]),
    load && `${load.count ? `${load.count} × ` : ''}${amountText(written, load)}`,
    namesRun(name) !== (kind === 'run') && written[kind === 'run' ? 'asRun' : 'asStation'],
  );
}

function exerciseText(written: Written, item: Item, quotes: Quoting, more: string | false) {
  const { name, note } = item;
  const aside = listed(
    detailsOf(written, item),
    more,
    note && (quotes.note ? quoted : oneLine)(note),
  );
  const title = name === '' ? written.work : (quotes.name ? quoted : oneLine)(name);
  return [leadOf(written, item, quotes.name), title, aside && `(${aside})`]
    .filter(Boolean)
    .join(' ');
}

function readsBack(written: Written, text: string, item: Item): boolean {
  const {
    doubt,
    statements: [own, other],
  } = readLine(`- ${text}`, 0, 'first');
  if (doubt || other || own?.type !== 'exercise') return false;
  const { exercise } = own;
  const read = itemOf('', exercise, {}, written);
  const isAltered = [
    exercise.role,
    exercise.times,
    exercise.spread,
    exercise.recovery,
    exercise.pair,
    exercise.timing,
    exercise.waits,
    exercise.fills,
    read.doubt,
  ].some(Boolean);
  const sameOf = (one: Item) => [
    oneLine(one.name),
    oneLine(one.note ?? ''),
    one.kind,
    amountsOf(one),
  ];
  return !isAltered && !text.includes('*') && isSame(sameOf(read), sameOf(item));
}

/** As plainly as it can be said. A name or note that would be read as something else goes in quotes. */
function exerciseLine(written: Written, item: Item, more: string | false, takesNames: boolean) {
  const isDoubtful = !item.target && !item.maxUnit && (!takesNames || !isKnownExercise(item.name));
  const ways: Quoting[] =
    isDoubtful || isWorkWord(item.name) ? [{ name: true }] : [{}, { note: true }, { name: true }];
  const quotes = ways.find(way =>
    readsBack(written, exerciseText(written, item, way, false), item),
  );
  return exerciseText(written, item, quotes ?? { name: true, note: true }, more);
}

const roundsText = (written: Written, rounds: number) =>
  rounds === 1 ? written.round : filled(written.rounds, rounds);

function intervalLines(written: Written, [block, ...sets]: Routine['blocks']): string[] {
  const { items, rounds, clocks, rotates, restAfterSec } = block;
  const exercises = exercisesIn(block);
  const timingOf = (item: Item) =>
    filled(written.timing, time(item.durationSec ?? 0), time(restSecAfter(item, items)));
  const [usual = ''] = exercises.map(timingOf);
  const heading = listed(
    clocks && filled(written.emom, '').trim(),
    roundsText(written, rounds),
    usual,
    sets.length > 0 && filled(written.sets, sets.length + 1),
    restAfterSec && filled(written.restBetweenSets, time(restAfterSec)),
    rotates && written.rotate,
  );
  const isUnnamed =
    exercises.length === 1 &&
    exercises.every(
      ({ name, target, load, note, kind }) => !(name || target || load || note) && kind !== 'run',
    );
  const lines = exercises.map(
    item => `- ${exerciseLine(written, item, timingOf(item) !== usual && timingOf(item), true)}`,
  );
  return [heading, ...(isUnnamed ? [] : lines)];
}

function structureOf(written: Written, block: Block): string {
  const { isOpen, capSec = 0, clocks, everySec = 0, rounds, items } = block;
  if (isOpen) return filled(written.amrap, time(capSec));
  if (isByMinutes(block)) return filled(written.emom, time(60 * rounds * items.length));
  return listed(
    clocks && filled(written.every, time(everySec)),
    clocks === 'exercise' && written.inTurn,
    (rounds > 1 || clocks) && roundsText(written, rounds),
  );
}

function blockLines(written: Written, routine: Routine, block: Block, index: number): string[] {
  const { role, isOpen, isOneTap, capSec, restBetweenSec, restAfterSec, items, asksForValues } =
    block;
  const structure = structureOf(written, block);
  const isOneTapUsual = isOpen && !items.some(({ maxUnit }) => maxUnit);
  const heading = listed(
    role
      ? written[role]
      : routine.blocks.length > 1 && !structure && filled(written.block, index + 1),
    asksForValues && written.circuit,
    structure,
    restBetweenSec && filled(written.restBetween, time(restBetweenSec)),
    !isOpen && capSec && filled(written.cap, time(capSec)),
    !isOneTap !== !isOneTapUsual && written[isOneTap ? 'oneTap' : 'eachTap'],
  );
  const takesNames =
    !isOpen && exercisesOf(routine).every(({ target, maxUnit }) => !target && !maxUnit);
  const lines = items.map((item, place) => {
    const bullet = isByMinutes(block) ? filled(written.minute, place + 1) : '-';
    const closesRound = structure && !isByMinutes(block) && place === items.length - 1;
    if (isRest(item))
      return `${bullet} ${filled(closesRound ? written.restEachRound : written.rest, time(item.durationSec ?? 0))}`;
    const waits =
      FORMS[routine.mode].hasBlocks && item.target?.unit === 'seconds' && !item.durationSec;
    return `${bullet} ${exerciseLine(written, item, !!waits && written.waits, takesNames)}`;
  });
  return [
    capitalised(heading) || [],
    lines,
    restAfterSec ? filled(written.restAfter, time(restAfterSec)) : [],
  ].flat();
}

/** Rounds of nothing but rests have no heading that could be read. */
const withoutIdleRounds = (block: Block): Block =>
  exercisesIn(block).length > 0
    ? block
    : {
        ...block,
        rounds: 1,
        items: Array.from({ length: block.rounds }, () => block.items).flat(),
      };

function titleLine(name: string): string {
  const [line] = linesOf(oneLine(name), 'first');
  const isPlain = line?.title === oneLine(name) && line.text === line.title && !line.doubt;
  return isPlain && !/[*"]/.test(name) ? oneLine(name) : quoted(name);
}

/** For a chat. `readText` makes the same work of it. */
export function writeText(routine: Routine, language: TextLanguage): string {
  const { written } = TEXT_LANGUAGES[language];
  const paragraphs = FORMS[routine.mode].isTimed
    ? [intervalLines(written, routine.blocks)]
    : routine.blocks.map((block, index) =>
        blockLines(written, routine, withoutIdleRounds(block), index),
      );
  const notes = (routine.note ?? '')
    .split('\n')
    .map(oneLine)
    .filter(Boolean)
    .map(line => filled(written.note, line));
  return [[titleLine(routine.name)], ...paragraphs, notes]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
