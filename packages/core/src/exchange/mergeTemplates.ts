import type { Routine, Template } from '../formats/schemas';
import { createTemplate, editsOf, followsTemplate, versionKeyOf } from '../plan/template';
import { laterOf } from './lineage';

/** What this phone has under a template's id. */
export type OwnTemplates = {
  read(id: string): Template | undefined;
  /** Of all that are here, or that workouts here came from. */
  ids(): Iterable<string>;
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

const stemOf = (id: string) => id.replace(/~.*/, '');

/** The id under which a routine belongs here: its own, unless that stands for other work. */
export function templateIdFor(id: string, routine: Routine, own: OwnTemplates): string {
  const heldAt = (place: string) => own.read(place)?.routine ?? own.usedRoutine(place);
  const isSameWork = (held: Routine | undefined) =>
    held !== undefined && followsTemplate(routine, createTemplate(held, id, ''));
  const held = heldAt(id);
  if (isSameWork(held)) return id;
  const known = [...own.ids()].find(
    place => stemOf(place) === stemOf(id) && isSameWork(heldAt(place)),
  );
  return (
    known ?? (held ? templateIdFor(`${id}~${versionKeyOf(routine).slice(0, 8)}`, routine, own) : id)
  );
}

/** Undefined if the backup's copy changes nothing. A frozen template is never the one that changes. */
export function mergeTemplate(copy: Template, own: OwnTemplates): TemplateChange | undefined {
  const namesake = own.read(copy.id);
  const later = namesake ? laterOf(editsOf(namesake), editsOf(copy)) : 'copy';
  if (later === 'own' && !copy.frozen) return undefined;

  const id = templateIdFor(copy.id, copy.routine, own);
  const match = own.read(id);
  const mayGiveWay = namesake?.frozen === false && !own.isLive(copy.id);
  if (later === 'copy' && mayGiveWay && (id === copy.id || !match))
    return { verdict: 'newer', template: copy };
  if (match)
    return copy.frozen && !match.frozen
      ? { verdict: 'frozen', template: { ...match, frozen: true } }
      : undefined;
  const frozen = copy.frozen || own.usedRoutine(id) !== undefined;
  return { verdict: namesake ? 'beside' : 'new', template: { ...copy, id, frozen } };
}
