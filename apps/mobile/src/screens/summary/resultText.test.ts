import { resultOf } from '@tracker/core/results/result';
import { blocksOf, MAX } from '@tracker/core/testing/blocks';
import { people, raceOf, routineOf, splitsScript, workoutOf } from '@tracker/core/testing/workouts';
import { wordsIn } from '@/i18n/testing/words';
import { resultText } from './resultText';

const textOf = (workout, personId, language = 'en') =>
  resultText(wordsIn(language), resultOf(workout, personId), []).split('\n');

test('a result has every split, and says why it is not the total', () => {
  const routine = blocksOf({ role: 'warmUp' }, ['Run', '1 km'], { rounds: '2', between: '30' }, [
    'Dips',
    '10',
    { load: '5' },
  ]);
  expect(textOf(workoutOf(routine, [300, 'next', 20, 'next', 30, 25, 'next']))).toEqual([
    'Test · 1 Mar 2027',
    'Result: 1:15',
    expect.stringMatching(/^Total: 6:15 · .*5:00/),
    '',
    'Warm-up',
    'Warm-up · Run · 1 km: 5:00',
    '',
    '2 rounds · 0:30 rest',
    'R1 · Dips · 10 reps · 5 kg: 0:20',
    'R1 · Rest: 0:30',
    'R2 · Dips · 10 reps · 5 kg: 0:25',
  ]);
});

test('a race that ended early says so, with its scaling and transitions', () => {
  const lines = textOf(
    workoutOf(raceOf(0, 50), [130, 'endPhase', 8, 'next', 5, 'finish']),
    undefined,
    'de',
  );
  expect(lines).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^Stationen 0\s% · Läufe 50\s%$/),
      'Lauf 1 · 500 m: 2:10',
      'Lauf 8 · 500 m: Nicht erreicht',
      'Wechsel: 0:08',
    ]),
  );
  expect(lines.filter(line => /Vorzeitig beendet|Ski/.test(line))).toEqual([
    'Vorzeitig beendet, 2 von 8',
  ]);
});

test('a score has its amounts, and a circuit its values', () => {
  const typed = { '1/Me': ['31'] };
  expect(textOf(workoutOf(blocksOf(['Dips', '1:00', MAX]), [60], { typed }))).toEqual(
    expect.arrayContaining(['Score: 31', 'Dips · max reps · 1:00: 1:00 · 31 reps']),
  );
  expect(
    textOf(workoutOf(routineOf('circuit', ['Dips']), splitsScript([40, 5]), { typed })),
  ).toContain('Dips: 0:40 · did 31');
});

test('a class has its whole ranking, and each of it their own splits', () => {
  const participants = people('Ann', 'Ben', 'Cem');
  const workout = workoutOf(
    routineOf('station', ['Row']),
    [50, { mark: 'Ben' }, 10, { mark: 'Ann' }, 5, 'next'],
    { participants },
  );
  expect(textOf(workout).slice(2)).toEqual(['1. Ben: 0:50', '2. Ann: 1:00', 'Cem: –']);
  expect(textOf(workout, 'Ann').slice(1, 5)).toEqual(['Ann', 'Result: 1:00', '', 'Row: 1:00']);
});
