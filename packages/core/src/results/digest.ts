import * as z from 'zod/mini';
import { instantSchema, MODES, type Workout } from '../model';
import { signatureOf } from '../plan/signature';
import { breakdownOf } from './breakdown';

/** What lists and bests need of a workout, so that they read no whole record. */
export const digestSchema = z.object({
  id: z.string(),
  templateId: z.optional(z.string()),
  name: z.string(),
  mode: z.enum(MODES),
  stationPct: z.number(),
  runPct: z.number(),
  startedAt: instantSchema,
  signature: z.string(),
  totalMs: z.number(),
  netMs: z.number(),
  activeSeconds: z.number(),
  reached: z.number(),
  planned: z.number(),
  /** Races only: the seconds of each phase. */
  splits: z.optional(z.array(z.number())),
});

export type Digest = z.infer<typeof digestSchema>;

export function digestOf(workout: Workout): Digest {
  const { id, templateId, startedAt, routine } = workout;
  const { name, mode, stationPct, runPct } = routine;
  const { ms, seconds, splits, reached, planned } = breakdownOf(workout);
  return {
    id,
    ...(templateId && { templateId }),
    name,
    mode,
    stationPct,
    runPct,
    startedAt,
    signature: signatureOf(routine),
    totalMs: ms.total,
    netMs: ms.net,
    activeSeconds: seconds.active,
    reached,
    planned,
    ...(mode === 'race' && { splits: splits.map(split => split.seconds) }),
  };
}

export function newestFirst(a: Pick<Digest, 'startedAt'>, b: Pick<Digest, 'startedAt'>): number {
  return a.startedAt === b.startedAt ? 0 : a.startedAt < b.startedAt ? 1 : -1;
}
