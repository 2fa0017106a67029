import type { Exercise } from './exercise';
import { combined, hasStructure, type Settings } from './headings';
import type { Line, Statement } from './lines';
import type { Asker, Spot } from './questions';

export type Entry = Spot & {
  exercise: Exercise;
  /** It stood after "Min 1:" or "Station 1:". */
  marker?: 'minute' | 'station';
  /** The kind of token before it. */
  follows?: string;
  isAfterBlank?: boolean;
};

/** A heading and what stands under it. */
export type Section = {
  settings: Settings;
  entries: Entry[];
  /** What goes between its entries, rounds or sets, wherever that was said. */
  spreads: Entry[];
  restAfter?: Entry;
  /** The heading that gave it rounds or a clock, or else its first. */
  heading?: Spot;
  /** A cap that stood alone, and so may be the whole workout's. */
  cap?: Spot;
  label?: Line['bullet'] | 'part';
  /** An exercise that comes now belongs to what follows, or could belong to either. */
  end?: 'over' | 'unsure';
  /** It was made by `6x800m` or `21-15-9 thrusters`, rather than by a heading. */
  isOwn?: boolean;
  endsParagraph?: boolean;
};

/** The sections of a text so far. The last is the open one. */
export type Outline = Asker & {
  sections: Section[];
  open: Section;
  /** A heading that waits for its buy-in to end. */
  held?: Section;
  /** The role that goes on after an exercise that made a section of its own. */
  outerRole?: Settings['role'];
};

export type Said<Type> = Extract<Statement, { type: Type }>;

export const isHeading = (statement: Statement): statement is Said<'heading'> =>
  statement.type === 'heading';

/** No rest, and nothing that is spread among the others. */
export const isWork = (statement: Statement | undefined): statement is Said<'exercise'> =>
  statement?.type === 'exercise' && !statement.exercise.isRest && !statement.exercise.spread;

export const says = ({ statements }: Line, what: (settings: Settings) => unknown) =>
  statements.some(statement => isHeading(statement) && what(statement.settings));

export const newSection = (settings: Settings = {}): Section => ({
  settings,
  entries: [],
  spreads: [],
});

export const isFilled = ({ entries }: Section) => entries.length > 0;

/** The last section that has entries. */
export const filledLast = ({ sections, open }: Outline) =>
  isFilled(open) ? open : sections.at(-2);

/** Opens the next section, unless the open one is still empty. */
export function begin(outline: Outline, role?: Settings['role']) {
  if (!isFilled(outline.open)) return;
  outline.open = outline.held ?? newSection({ role });
  outline.sections.push(outline.open);
  outline.held = outline.outerRole = undefined;
}

export function addSettings(outline: Outline, section: Section, spot: Spot, settings: Settings) {
  const merged = combined(section.settings, settings);
  if (!merged) return outline.doubt(spot, 'order');
  if (!section.heading || (hasStructure(settings) && !hasStructure(section.settings)))
    section.heading = spot;
  const isBound = section.label ?? says(spot.line, own => hasStructure(own) || own.role);
  if (settings.capSec && !isBound) section.cap = spot;
  section.settings = merged;
}
