import { derivedFrom } from '../collections';
import type { LocalStart, Person, Phase, Routine, Workout } from '../formats/schemas';
import { createForm, type Form, type FormReading } from '../input/form';
import { readDate, readPositiveTime, readTimeOrZero } from '../input/time';
import { segmentsOf } from '../plan/goal';
import { stepsToDo, type Step } from '../plan/steps';
import { apportion, DAY_MS, MINUTE_MS } from '../seconds';
import { localMsOf } from './revision';

/** The content of the form for a past race. */
export type EntryDraft = {
  id: string;
  routine: Routine;
  people: Person[];
  /** By field: `date`, `transitions`, or `entryField`. Without a date it is today. */
  typed: Readonly<Record<string, string>>;
  now: LocalStart;
};

export const entryField = (step: Step) => `split ${step.index}`;

/** At noon, or now if that is earlier. */
function readStart(form: Form, { typed, now }: EntryDraft): LocalStart {
  const nowMs = localMsOf(now);
  const todayMs = nowMs - (nowMs % DAY_MS);
  const dayMs =
    (typed.date === undefined ? undefined : form.take('date', readDate(typed.date))) ?? todayMs;
  if (dayMs > todayMs) form.refuse('date', { code: 'future' });
  const startMs = Math.min(dayMs + DAY_MS / 2, nowMs) - now.utcOffsetMin * MINUTE_MS;
  return { ...now, startedAt: new Date(startMs).toISOString() };
}

/** The phases with transitions of the typed total. Only that is known, so they share it evenly. */
export function readTransitions(
  form: Form,
  routine: Routine,
  phases: readonly Phase[],
  typed: string,
): Phase[] {
  const seconds = form.take('transitions', readTimeOrZero(typed)) ?? 0;
  const taken = segmentsOf(routine).filter(({ of, scale }) => of === 'transition' && scale > 0);
  const steps = taken.length > 0 ? taken.map(({ step }) => step) : stepsToDo(routine).slice(0, -1);
  const shares = apportion(
    seconds,
    steps.map(() => (seconds * 1000) / steps.length),
  );
  return phases.map(({ transition: _, ...phase }) => {
    const share = shares[steps.findIndex(({ id }) => id === phase.stepId)];
    return share ? { ...phase, transition: { ms: share * 1000 } } : phase;
  });
}

/** The race as it would be saved. Problems are keyed by field. */
export const readEntry = derivedFrom((draft: EntryDraft): FormReading<Workout> => {
  const { id, routine, people, typed, now } = draft;
  const form = createForm();
  const start = readStart(form, draft);
  const steps = stepsToDo(routine);
  if (steps.length === 0) form.refuse('scaling', { code: 'nothingToDo' });
  const splits = steps.map((step): Phase => {
    const seconds = form.take(entryField(step), readPositiveTime(typed[entryField(step)] ?? ''));
    return { stepId: step.id, ms: (seconds ?? 0) * 1000 };
  });
  const phases = readTransitions(form, routine, splits, typed.transitions ?? '');

  return form.close({
    id,
    routine,
    recorded: { name: routine.name, ...start, lanes: [{ people, phases }], values: {} },
    isEntered: true,
    revisedAt: now.startedAt,
  });
});
