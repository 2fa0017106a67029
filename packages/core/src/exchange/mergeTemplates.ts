import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Routine, Template } from '../formats/schemas';
import { signatureOf } from '../plan/signature';
import { createTemplate, followsTemplate } from '../plan/template';

/** What this phone has under a template's id. */
export type OwnTemplates = {
  read(id: string): Template | undefined;
  /** What the workouts from it did. They outlast a template that is deleted. */
  usedRoutine(id: string): Routine | undefined;
  /** A workout from it is live. */
  isLive(id: string): boolean;
};

export type TemplateChange = {
  /** `beside`: it differs from the one here, and neither may give way. */
  verdict: 'new' | 'newer' | 'frozen' | 'beside';
  template: Template;
};

/** The same on every try, so that a second restore finds what the first has put there. */
function idBeside(id: string, routine: Routine): string {
  const hash = sha256(utf8ToBytes(signatureOf(routine) + routine.name));
  return `${id}~${bytesToHex(hash.subarray(0, 4))}`;
}

/** The id under which a routine belongs here: its own, unless that stands for other work. */
export function templateIdFor(id: string, routine: Routine, own: OwnTemplates): string {
  const heldAt = (place: string) => own.read(place)?.routine ?? own.usedRoutine(place);
  const isSame = (held: Routine | undefined) =>
    held !== undefined && followsTemplate(routine, createTemplate(held, id, ''));
  const held = heldAt(id);
  if (isSame(held)) return id;
  const beside = idBeside(id, routine);
  // One that another phone has set beside may be the original here.
  const known = [beside, id.replace(/~.*/, '')].find(place => isSame(heldAt(place)));
  return known ?? (held ? templateIdFor(beside, routine, own) : id);
}

/** Undefined if the backup's copy changes nothing. A frozen template is never the one that changes. */
export function mergeTemplate(copy: Template, own: OwnTemplates): TemplateChange | undefined {
  const namesake = own.read(copy.id);
  const isNewer = !namesake || Date.parse(copy.updatedAt) > Date.parse(namesake.updatedAt);
  if (!isNewer && !copy.frozen) return undefined;

  const id = templateIdFor(copy.id, copy.routine, own);
  const match = own.read(id);
  const mayGiveWay = namesake?.frozen === false && !own.isLive(copy.id);
  if (isNewer && mayGiveWay && (id === copy.id || !match))
    return { verdict: 'newer', template: copy };
  if (match)
    return copy.frozen && !match.frozen
      ? { verdict: 'frozen', template: { ...match, frozen: true } }
      : undefined;
  const frozen = copy.frozen || own.usedRoutine(id) !== undefined;
  return { verdict: namesake ? 'beside' : 'new', template: { ...copy, id, frozen } };
}
