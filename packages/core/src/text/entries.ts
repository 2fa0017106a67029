import { hasStructure, opensBlock } from './headings';
import {
  addSettings,
  begin,
  filledLast,
  isFilled,
  isWork,
  says,
  type Entry,
  type Outline,
} from './outline';

/** Under a bare heading a rest lies between its rounds, and between two sections after the first. */
export function addRest(outline: Outline, entry: Entry, isAfterThen: boolean) {
  const { open } = outline;
  const { exercise, line, marker } = entry;
  const isListed = marker ?? (line.bullet && !isAfterThen && !says(line, opensBlock));
  const isLoose = exercise.restSec !== undefined && !isListed && !isFilled(open);
  const before = filledLast(outline);
  if (isLoose ? hasStructure(open.settings) : open.isOwn && open.settings.rounds)
    open.spreads.push(entry);
  else if (isLoose && before && !open.label && !before.restAfter) before.restAfter = entry;
  else open.entries.push(entry);
}

export function addSpread(outline: Outline, entry: Entry) {
  const { open } = outline;
  const isAlone = !open.heading && !open.label;
  ((isAlone && filledLast(outline)) || open).spreads.push(entry);
}

const isInside = (outline: Outline, entry: Entry) => outline.ask(entry, 'inside') === 'inside';

/** A ladder passes to the names under it, and goes along with others of its length. */
function joinsLadder(outline: Outline, entry: Entry, { length }: readonly number[]): boolean {
  const { amount } = entry.exercise;
  return amount?.rungs ? amount.rungs.length === length : !amount || isInside(outline, entry);
}

/** `6x800m` takes in the jog on its line. What else follows it there could be meant either way. */
function joinsRepeats(outline: Outline, entry: Entry): boolean {
  const {
    entries: [first],
    settings,
  } = outline.open;
  const { exercise, line, follows } = entry;
  if (settings.role || exercise.times) return false;
  const leadsLine = line.statements.find(isWork)?.exercise.amount === first?.exercise.amount;
  const isBeside =
    first?.line === line && (exercise.isRecovery || (leadsLine && follows === 'slash'));
  return isBeside || ((leadsLine || !!exercise.isRecovery) && isInside(outline, entry));
}

function joinsOpen(outline: Outline, entry: Entry): boolean {
  const { end, isOwn, settings } = outline.open;
  if (isOwn)
    return settings.ladder
      ? joinsLadder(outline, entry, settings.ladder)
      : joinsRepeats(outline, entry);
  return end === 'unsure' ? !entry.exercise.times && isInside(outline, entry) : !end;
}

/** Where no heading gives rounds, `6x800m` and `21-15-9 thrusters` make a section of their own. */
export function addExercise(outline: Outline, entry: Entry) {
  const { times: rounds, amount, role } = entry.exercise;
  const ladder = amount?.rungs;
  if (role || !joinsOpen(outline, entry)) begin(outline, outline.outerRole);
  else outline.open.end = undefined;
  const { settings } = outline.open;
  const isOwn = role ?? (!hasStructure(settings) && (rounds ?? ladder));
  if (!isOwn) return void outline.open.entries.push(entry);
  begin(outline, settings.role);
  addSettings(outline, outline.open, entry, { rounds, ladder, role });
  outline.open.entries.push({
    ...entry,
    exercise: { ...entry.exercise, times: undefined, isRepeated: true },
  });
  outline.open.isOwn = true;
  outline.outerRole = says(entry.line, own => own.role) ? undefined : settings.role;
}
