import { derivedFrom } from '../collections';
import type { LocalStart, Person, Phase, Routine, Workout } from '../formats/schemas';
import { createForm, type Form, type FormReading } from '../input/form';
import { readName } from '../input/text';
import { readDate, readPositiveTime } from '../input/time';
import { LIMITS } from '../limits';
import { stepsToDo, type Step } from '../plan/steps';
import { DAY_MS, MINUTE_MS } from '../seconds';
import { readOfficialTime } from './officialTime';
import { localMsOf } from './revision';
import { readSimpleRoutine, readWorkoutTime } from './simpleEntry';

/** The content of the form for a past result. `routine` is the race that it may be. */
export type EntryDraft = {
  id: string;
  routine: Routine;
  people: Person[];
  /**
   * By field. Without a `date` it is today. A race has `transitions`, `finish` and each `entryField`;
   * where `kind` is `simple`, there are `name`, `time`, `distance` and `sport` instead.
   */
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

export const isSimpleDraft = ({ typed }: Pick<EntryDraft, 'typed'>) => typed.kind === 'simple';

type Timed = { routine: Routine; phases: Phase[]; officialSeconds?: number };

function readRace(form: Form, { routine, typed }: EntryDraft): Timed {
  const steps = stepsToDo(routine);
  if (steps.length === 0) form.refuse('scaling', { code: 'nothingToDo' });
  const splits = steps.map((step): Phase => {
    const seconds = form.take(entryField(step), readPositiveTime(typed[entryField(step)] ?? ''));
    return { stepId: step.id, ms: (seconds ?? 0) * 1000 };
  });
  return { routine, ...readOfficialTime(form, routine, splits, typed) };
}

function readSimple(form: Form, { typed }: EntryDraft): Timed {
  const name = form.take('name', readName(typed.name ?? '', LIMITS.routineName)) ?? '';
  const seconds = form.take('time', readWorkoutTime(typed.time ?? '')) ?? 0;
  const routine = readSimpleRoutine(form, name, typed);
  return {
    routine,
    phases: stepsToDo(routine).map(({ id }) => ({ stepId: id, ms: seconds * 1000 })),
  };
}

/** The workout as it would be saved. Problems are keyed by field. */
export const readEntry = derivedFrom((draft: EntryDraft): FormReading<Workout> => {
  const { id, people } = draft;
  const form = createForm();
  const start = readStart(form, draft);
  const { routine, phases, officialSeconds } = (isSimpleDraft(draft) ? readSimple : readRace)(
    form,
    draft,
  );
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
