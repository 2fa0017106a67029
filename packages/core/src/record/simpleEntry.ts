import type { Item, Routine, Target, Workout } from '../formats/schemas';
import type { Form } from '../input/form';
import type { Reading } from '../input/text';
import { readPositiveTime } from '../input/time';
import { readTarget } from '../input/units';
import { LIMITS } from '../limits';
import { metersOf } from '../plan/amounts';
import { isRace } from '../plan/race';

type Typed = Readonly<Partial<Record<string, string>>>;

/** A workout of one exercise that was timed elsewhere. */
export const isSimpleEntry = ({ isEntered, routine }: Workout) =>
  isEntered === true && !isRace(routine);

export const hasOfficialTimes = ({ isEntered, routine }: Workout) =>
  isEntered === true && isRace(routine);

const LEAST_BARE_METERS = 400;

/** A bare number is in km, but `1500` is metres. `42,195` is the same distance in either. */
function withUnit(typed: string): string {
  const [, whole, decimals] = /^\s*(\d{1,3})[.,](\d{3,6})\s*(?:km)?\s*$/i.exec(typed) ?? [];
  if (decimals) return `${Math.round(Number(`${whole}.${decimals}`) * 1000)} m`;
  return Number(typed) >= LEAST_BARE_METERS ? `${typed} m` : typed;
}

function readDistance(typed: string): Reading<Target | undefined> {
  const { value, problem } = readTarget(withUnit(typed), 'km');
  if (problem) return { problem };
  const isDistance = !value.ladder && (!value.target || metersOf(value.target) > 0);
  return isDistance ? { value: value.target } : { problem: { code: 'notDistance' } };
}

/** Whoever types `45` for a whole workout hardly means seconds. */
export function readWorkoutTime(typed: string): Reading<number> {
  const reading = readPositiveTime(typed);
  return reading.value && /^\s*[1-9]\d?\s*$/.test(typed)
    ? { problem: { code: 'fewSeconds', seconds: reading.value } }
    : reading;
}

/** From the fields `distance` and `sport`. What is not typed stays as it was `before`. */
export function readSimpleRoutine(form: Form, name: string, typed: Typed, before?: Item): Routine {
  const target =
    typed.distance === undefined
      ? before?.target
      : form.take('distance', readDistance(typed.distance));
  const wasOther = before?.target !== undefined && before.kind !== 'run';
  const isRun = target !== undefined && (typed.sport ? typed.sport === 'run' : !wasOther);
  const item: Item = {
    id: 'entered',
    name: [...name].slice(0, LIMITS.exerciseName).join(''),
    kind: isRun ? 'run' : 'station',
    target,
    isNotForTime: target ? undefined : true,
  };
  return {
    name,
    mode: 'station',
    blocks: [{ items: [item], rounds: 1 }],
    stationPct: 100,
    runPct: 100,
  };
}
