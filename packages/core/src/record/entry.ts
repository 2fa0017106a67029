import { derivedFrom } from '../collections';
import type { LocalStart, Person, Phase, Routine, Workout } from '../formats/schemas';
import { createForm, type Form, type FormReading } from '../input/form';
import { readDate, readPositiveTime } from '../input/time';
import { stepsToDo, type Step } from '../plan/steps';
import { DAY_MS, MINUTE_MS } from '../seconds';
import { readOfficialTime } from './officialTime';
import { localMsOf } from './revision';

/** The content of the form for a past race. */
export type EntryDraft = {
  id: string;
  routine: Routine;
  people: Person[];
  /** By field: `date`, `transitions`, `finish`, or `entryField`. Without a date it is today. */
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

/** The race as it would be saved. Problems are keyed by field. */
export const readEntry = derivedFrom((draft: EntryDraft): FormReading<Workout> => {
  const { id, routine, people, typed } = draft;
  const form = createForm();
  const start = readStart(form, draft);
  const steps = stepsToDo(routine);
  if (steps.length === 0) form.refuse('scaling', { code: 'nothingToDo' });
  const splits = steps.map((step): Phase => {
    const seconds = form.take(entryField(step), readPositiveTime(typed[entryField(step)] ?? ''));
    return { stepId: step.id, ms: (seconds ?? 0) * 1000 };
  });
  const { phases, officialSeconds } = readOfficialTime(form, routine, splits, typed);

  return form.close({
    id,
    routine,
    recorded: {
      name: routine.name,
      ...start,
      lanes: [{ people, phases }],
      officialSeconds,
      values: {},
    },
    isEntered: true,
  });
});
