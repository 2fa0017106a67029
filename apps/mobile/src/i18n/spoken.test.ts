import { cueForTap } from '@tracker/core/live/cues';
import { progressOf } from '@tracker/core/live/progress';
import { exercisesOf } from '@tracker/core/plan/routine';
import { referenceOf } from '@tracker/core/results/reference';
import { resultOf } from '@tracker/core/results/result';
import {
  kg,
  people,
  play,
  raceOf,
  routineOf,
  splitsScript,
  workoutOf,
} from '@tracker/core/testing/workouts';

import { spokenCue, spokenTime } from './spoken';
import { wordsIn } from './testing/words';

const [en, de] = ['en', 'de'].map(wordsIn);

/** What each language says for the last tap of a script. */
function saidAfter(routine, script, best, options) {
  const { session, progress, at } = play(routine, script, options);
  const before =
    script.length > 0
      ? progressOf(play(routine, script.slice(0, -1), options).session, at)
      : undefined;
  const cue = cueForTap(session, before, progress, at);
  return [en, de].map(
    words => cue && spokenCue(words, session, cue, referenceOf(undefined, best && resultOf(best))),
  );
}

test.each([
  [1, 'one second', 'eine Sekunde'],
  [45, 'forty-five seconds', 'fünfundvierzig Sekunden'],
  [60, 'one minute', 'eine Minute'],
  [305, 'five oh five', 'fünf null fünf'],
  [320, 'five twenty', 'fünf zwanzig'],
  [
    5101,
    'one hour, twenty-five minutes, one second',
    'eine Stunde, fünfundzwanzig Minuten, eine Sekunde',
  ],
])('%i s is said as %s', (seconds, ...expected) =>
  expect([en, de].map(words => spokenTime(words, seconds))).toEqual(expected),
);

describe('a race', () => {
  const race = raceOf();
  exercisesOf(race)[11].load = kg(24.5);
  const best = workoutOf(race, splitsScript([300, 200, 300, 200, 314, ...Array(11).fill(200)]));
  const script = splitsScript([300, 200, 300, 200, 320]);

  test('calls the split, the gap and what to do', () => {
    expect(saidAfter(race, script, best)).toEqual([
      'Run 3, five twenty, six behind. Sled pull, 50 metres',
      'Lauf 3, fünf zwanzig, sechs zurück. Schlitten ziehen, 50 Meter',
    ]);
  });

  test('gives the same gap after a long pre-start', () => {
    expect(saidAfter(race, [10, ...script], best, { hasLongPreStart: true })[0]).toMatch(
      /six behind/,
    );
  });

  test.each([
    [[], 'Run 1, one kilometre'],
    [[235, 'endPhase'], 'Run 1, three fifty-five, one oh five ahead. Next: Ski erg, one kilometre'],
    [[300, 'endPhase', 9, 'next'], 'Ski erg, one kilometre'],
    [[300, 'next', 5, 'undo'], 'Run 1, one kilometre'],
    [[300, 'pause'], 'Paused'],
    [[300, 'pause', 20, 'resume'], 'Resumed. Run 1'],
    [[30, 'finish'], 'Finished. thirty seconds'],
    [
      splitsScript(Array(11).fill(60)),
      expect.stringMatching(/Farmers carry, 200 metres, 24.5 kilos each$/),
    ],
    [splitsScript(Array(16).fill(220)), 'Finished. fifty-eight forty, six behind'],
  ])('after %j says %s', (taps, text) => expect(saidAfter(race, taps, best)[0]).toEqual(text));
});

test('rounds are announced, and no German number reads as an ordinal', () => {
  const circuit = routineOf(
    'circuit',
    [{ name: 'Plank', target: { value: 60, unit: 'seconds' } }],
    { rounds: 3 },
  );
  expect([1, 2, 4].map(taps => saidAfter(circuit, splitsScript(Array(taps).fill(61))))).toEqual([
    ['Plank, one oh one. Round done', 'Plank, eins null eins. Runde geschafft'],
    ['Round 2, Plank, one minute', 'Runde 2, Plank, eine Minute'],
    ['Last round. Plank, one minute', 'Letzte Runde. Plank, eine Minute'],
  ]);
});

test('a class hears each finisher’s name and time, the last one’s too', () => {
  const options = { participants: people('Ann', 'Ben'), ownPace: { gapSec: 10 } };
  const script = [65, { mark: 'Ann' }, 25, { mark: 'Ben' }];
  const said = [2, 4].map(
    taps => saidAfter(routineOf('station', ['Row']), script.slice(0, taps), undefined, options)[0],
  );
  expect(said).toEqual(['Ann, one oh five', 'Ben, one twenty. Finished']);
});

test('done early in an EMOM, what comes next is the next exercise', () => {
  const emom = routineOf('interval', [{ name: 'Row', workSec: 45, restSec: 15 }], {
    rounds: 2,
    isEmom: true,
  });
  expect(saidAfter(emom, [35, 'next'])[0]).toBe('Rest. Next: Row');
});

test('a rest does not name work that has no name', () => {
  const tabata = routineOf('interval', [{ name: '', workSec: 20, restSec: 10 }], { rounds: 8 });
  expect(saidAfter(tabata, [10, 'next'])).toEqual(['Rest', 'Erholung']);
});
