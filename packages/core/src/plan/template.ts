import type { Plan, Routine, Template } from '../formats/schemas';
import { nameKey } from '../input/text';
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

function distinctName(name: string, taken: readonly string[]): string {
  const takenKeys = new Set([name, ...taken].map(nameKey));
  const stem = [...name.replace(/ \(\d+\)$/, '')];
  for (let number = 2; ; number++) {
    const suffix = ` (${number})`;
    const candidate =
      stem
        .slice(0, LIMITS.routineName - suffix.length)
        .join('')
        .trimEnd() + suffix;
    if (!takenKeys.has(nameKey(candidate))) return candidate;
  }
}

/** The same routine with a name that none of `takenNames` has. */
export function copyRoutine(routine: Routine, takenNames: readonly string[]): Routine {
  return { ...routine, name: distinctName(routine.name, takenNames) };
}
