import { raceOf, routineOf } from '../testing/workouts';
import { signatureOf } from './signature';

const swings = { name: 'Swings', workSec: 45, restSec: 15, target: { value: 15, unit: 'reps' } };
const interval = (item, changes) => routineOf('interval', [{ ...swings, ...item }], changes);

test('whatever changes the work changes the signature', () => {
  const routines = [
    interval(),
    interval({}, { isEmom: true }),
    interval({}, { rounds: 2 }),
    interval({ name: 'Squats' }),
    interval({ workSec: 40 }),
    interval({ restSec: 0 }),
    interval({ target: { value: 16, unit: 'reps' } }),
    interval({ target: { value: 15, unit: 'kg' } }),
    routineOf('circuit', ['A', 'B']),
    routineOf('station', ['A', 'B']),
    routineOf('station', ['B', 'A']),
    routineOf('station', ['A', { name: 'B', kind: 'run' }]),
    routineOf('station', ['A', { name: 'B', loadKg: 6 }]),
    raceOf(100, 100),
    raceOf(50, 100),
    raceOf(100, 50),
  ];
  expect(new Set(routines.map(signatureOf)).size).toBe(routines.length);
});

test('names of workouts, ids and the spelling of exercises do not', () => {
  expect(signatureOf(interval({ id: 'other', name: ' SWINGS' }, { name: 'Other' }))).toBe(
    signatureOf(interval()),
  );
});
