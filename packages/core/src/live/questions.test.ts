import { bestFor } from '../results/bests';
import { historyOf, onDay, two } from '../testing/days';
import { people, play, routineOf } from '../testing/workouts';
import { questionBefore } from './questions';

const plank = { name: 'Plank', target: { value: 60, unit: 'seconds' } };
const endsInPlank = routineOf('station', ['Row', plank]);
const tabata = routineOf('interval', [{ name: 'A', workSec: 20, restSec: 10 }], { rounds: 8 });
const circuit = routineOf('circuit', ['A']);
const three = { participants: people('Ann', 'Ben', 'Cleo') };
const [ann, ben] = [{ mark: 'Ann' }, { mark: 'Ben' }];

test.each([
  ['finish', 'before the last phase', 'early', two, [5]],
  ['finish', 'in the last phase', 'lastPhase', two, [5, 'next', 5]],
  ['finish', 'in a pause in the last phase', 'lastPhase', two, [5, 'next', 5, 'pause', 9]],
  ['finish', 'in a circuit’s last exercise', 'lastPhase', circuit, [5]],
  ['finish', 'in its last sheet', undefined, circuit, [5, 'next', 5]],
  ['finish', 'with 0:35 left of a last plank', 'early', endsInPlank, [5, 'next', 25]],
  ['finish', '2 s into the last round', 'early', tabata, [217]],
  ['finish', 'in the last rest', undefined, tabata, [237]],
  ['finish', 'at their own pace', 'underWay', two, [5], { ...three, ownPace: { gapSec: 0 } }],
  ...['finish', 'next', 'endPhase'].map(tap => [
    tap,
    'with one of three unmarked at the end',
    'unmarked',
    two,
    [5, 'next', 5, ann, ben],
    three,
  ]),
  ['next', 'with one of three unmarked earlier', undefined, two, [5, ann, ben], three],
  ['next', 'at a team’s end', undefined, two, [5, 'next', 5], three],
])('%s %s asks %s', (tap, _, question, routine, script, options = {}) => {
  const { session, at } = play(routine, script, options);
  expect(questionBefore(session, tap, at)).toBe(question);
});

test.each([two, circuit])('a last phase is a best only if it was finished (%#)', routine => {
  const before = routine === two ? [30, 'next'] : [];
  const bestAfter = cut =>
    bestFor(
      routine,
      people('Me'),
      historyOf([onDay(1, routine, [...before, 30, { type: 'finish', cut }, 'finish'])]),
    )?.id;
  expect([undefined, true].map(bestAfter)).toEqual(['day-1', undefined]);
});

test('no tap passes a sheet with a value that cannot be read', () => {
  const endsWith = text =>
    ['next', 'finish'].map(
      tap => !play(circuit, [5, 'next', 5, tap], { typed: { '1/Me': [text] } }).open,
    );
  expect(['1.2.', '1.2'].map(endsWith)).toEqual([
    [false, false],
    [true, true],
  ]);
});
