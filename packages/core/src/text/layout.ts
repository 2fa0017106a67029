import { hasAmount } from './exercise';
import { hasStructure, isTimed, type Settings } from './headings';
import { isFilled, type Entry, type Section } from './outline';
import type { Asker } from './questions';
import { isKnownExercise } from './vocabulary';

/** A section whose rests and spread exercises have found their places. */
export type Laid = Section & { betweenSec?: number; setRestSec?: number; afterSec?: number };

const MOST_SPREADS = 4;

const isOnClock = (settings: Settings) =>
  !!(settings.amrapSec ?? settings.windowSec ?? settings.everySec) || isTimed(settings);

const isExercise = ({ exercise }: Entry) => !exercise.isRest;

const hasAmounts = ({ entries }: Section) =>
  entries.some(entry => isExercise(entry) && hasAmount(entry.exercise));

const isList = ({ settings }: Section) => !hasStructure(settings) && !settings.role;

/** A buy-in, a list and a cash-out are one list, unless they are named apart. */
function joined(sections: readonly Section[]): Section[] {
  const all: Section[] = [];
  for (const section of sections) {
    const last = all.at(-1);
    const hasOwnCap = last?.settings.capSec && (section.settings.capSec ?? !last.cap);
    if (
      last &&
      isList(last) &&
      isList(section) &&
      !last.restAfter &&
      !section.label &&
      !hasOwnCap
    ) {
      last.entries.push(...section.entries);
      last.spreads.push(...section.spreads);
      last.settings = { ...section.settings, ...last.settings };
      last.cap ??= section.cap;
      last.restAfter = section.restAfter;
    } else all.push(section);
  }
  return all;
}

/** "1 km run before each station". Over rounds, "30 s rest between exercises" also follows the last. */
function withEachStation({ entries, settings }: Section, spread: Entry): Entry[] {
  const { spread: { where } = {}, isRest } = spread.exercise;
  const last =
    isRest && (settings.rounds ?? settings.sets) ? undefined : entries.findLast(isExercise);
  return entries.flatMap(entry => {
    if (!isExercise(entry) || entry.exercise.spread || (where === 'between' && entry === last))
      return entry;
    return where === 'before' ? [spread, entry] : [entry, spread];
  });
}

/** False where it has no place. */
function place(laid: Laid, entry: Entry): boolean {
  const {
    spread: { where, of } = { where: 'between', of: 'round' },
    isRest,
    restSec,
  } = entry.exercise;
  const key = of === 'round' ? 'betweenSec' : 'setRestSec';
  if (isRest && restSec === undefined) return false;
  if (of === 'station') laid.entries = withEachStation(laid, entry);
  else if (of === 'block') return !!isRest;
  else if (!hasStructure(laid.settings)) return false;
  else if (where === 'between' || (isRest && of === 'sets'))
    return !!isRest && (laid[key] ??= restSec) === restSec;
  else laid.entries = where === 'before' ? [entry, ...laid.entries] : [...laid.entries, entry];
  return true;
}

/** The `(2 min jog)` of `6x800m` lies between its rounds. Anywhere else it follows its exercise. */
function withRecoveries(section: Section): Section {
  const spreads = [...section.spreads];
  const entries = section.entries.flatMap(entry => {
    const { recovery } = entry.exercise;
    if (!recovery) return entry;
    const own = { ...entry, marker: undefined, exercise: recovery };
    const isBetween =
      recovery.spread ?? (recovery.isRest && section.isOwn && section.entries.length === 1);
    return isBetween && spreads.push(own) ? entry : [entry, own];
  });
  return { ...section, entries, spreads };
}

/** A rest before the next block is no part of a clock's round. Under plain rounds it could be either. */
function withClosingRest(section: Section, next: Section, asker: Asker): Section {
  const { entries, settings, endsParagraph, restAfter, heading } = section;
  const last = section.spreads.some(({ exercise }) => exercise.spread?.where === 'after')
    ? undefined
    : entries.at(-1);
  if (!last?.exercise.restSec || last.marker || restAfter || !hasStructure(settings))
    return section;
  const isClear = endsParagraph || next.label || last.line === heading?.line;
  const isAfter = isOnClock(settings) || (!isClear && asker.ask(last, 'inside') === 'after');
  return isAfter ? { ...section, entries: entries.slice(0, -1), restAfter: last } : section;
}

/** A line in quotes may be a remark, unless it is in a list or the user has said otherwise. */
const speaksForItself = ({ exercise, line }: Entry) =>
  hasAmount(exercise) ||
  !!exercise.unit ||
  (!!exercise.isSure && (!!line.bullet || line.opens !== 'quoted'));

/** A name alone is an exercise in a list whose heading says how much to do, and a known one also in any list of names. */
function checkNames(section: Section, isAllNames: boolean, asker: Asker) {
  const { entries, settings, heading } = section;
  const givesAmounts = settings.ladder ?? settings.role ?? isTimed(settings);
  const takesNames =
    givesAmounts ||
    isAllNames ||
    settings.everySec ||
    (hasStructure(settings) && !hasAmounts(section));
  entries.forEach((entry, index) => {
    const { exercise, line, marker, follows, isAfterBlank } = entry;
    // Such as "be brave" after "4 rounds,".
    const isRemark =
      index === 0 ? line === heading?.line && (follows ?? 'comma') === 'comma' : isAfterBlank;
    const isAmongNames =
      (takesNames || line.bullet) && !(isRemark && hasStructure(settings) && !givesAmounts);
    const isListed = [
      marker,
      speaksForItself(entry),
      givesAmounts && !isRemark,
      isAmongNames && isKnownExercise(exercise.name),
    ];
    if (!isListed.some(Boolean)) asker.doubt(entry, 'unclear');
  });
}

/** What is said once, before or after several blocks, may be meant for all of them. */
function checkScope(section: Section, counted: readonly Section[], asker: Asker) {
  const { cap, spreads, label, settings, heading } = section;
  if ([counted.length < 2, label, settings.role].some(Boolean)) return;
  const hasOwnEnd = (other: Section) => other.settings.capSec ?? isOnClock(other.settings);
  if (cap && !counted.every(hasOwnEnd)) asker.doubt(cap, 'order');
  const above = counted[counted.indexOf(section) - 1];
  const followsSets = section.isOwn && above?.isOwn && above.spreads.length === 0;
  const isForAll = ({ exercise: { spread }, line }: Entry) =>
    spread?.of === 'station' ? isList(section) : followsSets && spread && line !== heading?.line;
  for (const entry of spreads.filter(isForAll)) asker.doubt(entry, 'order');
  const repeatsClock =
    (settings.amrapSec ?? settings.windowSec) && (settings.rounds ?? settings.sets);
  if (repeatsClock && heading && counted.at(-1) !== section) asker.doubt(heading, 'order');
}

/** "Min 1:" says EMOM by itself. */
function withClock(section: Section): Section {
  const { settings, entries } = section;
  if (settings.everySec || entries.every(({ marker }) => marker !== 'minute')) return section;
  const rounds = settings.totalSec ? undefined : 1;
  return { ...section, settings: { rounds, ...settings, isEmom: true, everySec: 60 } };
}

/** A timing alone is an interval without names. Any other heading needs something under it. */
function withEntries(section: Section, asker: Asker): Section[] {
  const { spreads, settings, heading } = section;
  if (isFilled(section)) return [withClock(section)];
  if (heading && isTimed(settings))
    return [
      { ...section, entries: [{ ...heading, exercise: { name: '', notes: [], isSure: true } }] },
    ];
  if (heading && Object.keys(settings).some(key => key !== 'isForTime' && key !== 'role'))
    asker.doubt(heading, settings.everySec ? 'order' : 'unclear');
  for (const entry of spreads) asker.doubt(entry, 'unclear');
  return [];
}

export function layOut(all: readonly Section[], asker: Asker): Laid[] {
  const sections = joined(all.flatMap(section => withEntries(section, asker)));
  const counted = sections.filter(({ settings }) => !settings.role);
  const isAllNames = !sections.some(hasAmounts);
  const blockRest = sections
    .flatMap(({ spreads }) => spreads)
    .find(({ exercise }) => exercise.spread?.of === 'block');
  return sections.map((section, index) => {
    checkNames(section, isAllNames, asker);
    checkScope(section, counted, asker);
    const next = sections[index + 1];
    const laid: Laid = withRecoveries(next ? withClosingRest(section, next, asker) : section);
    // After the last block, a rest can only be meant for its rounds.
    if (!next && laid.restAfter) laid.spreads.push(laid.restAfter);
    laid.spreads.forEach(
      (entry, count) => (count < MOST_SPREADS && place(laid, entry)) || asker.doubt(entry, 'order'),
    );
    const isBetween = !section.settings.role && section !== counted.at(-1);
    const after = laid.restAfter ?? (isBetween ? blockRest : undefined);
    return {
      ...laid,
      afterSec: after?.exercise.restSec,
      setRestSec: laid.setRestSec ?? blockRest?.exercise.restSec,
    };
  });
}
