import type { Plan, Routine, Template } from '../formats/schemas';
import { hashOf } from '../hash';
import { distinctName } from '../input/text';
import { LIMITS } from '../limits';
import { signatureOf } from './signature';

export type EditRefusal = 'frozen' | 'live' | 'deleted';

export function createTemplate(
  { isFinishOnly: _, ...routine }: Routine,
  id: string,
  now: string,
): Template {
  return { id, routine, frozen: false, createdAt: now, updatedAt: now };
}

export function editRefusal(
  template: Template | undefined,
  live: Pick<Plan, 'templateId'> | undefined,
): EditRefusal | undefined {
  if (!template) return 'deleted';
  if (template.frozen) return 'frozen';
  return live?.templateId === template.id ? 'live' : undefined;
}

/** Whether a workout of `routine` is an attempt on the template as it is saved. */
export function followsTemplate(routine: Routine, template: Template): boolean {
  return (
    routine.name === template.routine.name && signatureOf(routine) === signatureOf(template.routine)
  );
}

/** The same routine with a name that none of `takenNames` has. */
export function copyRoutine(routine: Routine, takenNames: readonly string[]): Routine {
  return { ...routine, name: distinctName(routine.name, takenNames, LIMITS.routineName) };
}

/** Equal for routines of which one follows a template of the other. */
export const versionKeyOf = (routine: Routine) => hashOf(signatureOf(routine) + routine.name);

/** It begins with what the template held before its first known edit. */
export const editsOf = ({ edits, routine }: Template) => edits ?? [versionKeyOf(routine)];
