import { blocksAsText, read } from '../testing/texts';
import { readText } from './readText';

const asked = text => read(text).questions.map(question => question.text);

function answered(text, answer) {
  const answers = Object.fromEntries(read(text).questions.map(({ key }) => [key, answer]));
  return read(text, { answers });
}

describe('a line that could be misread is marked, and the rest stays', () => {
  test.each([
    'every 2 minutes, stop for 5 burpees',
    'Every 2 minutes: 5 burpees',
    'Add 2 reps each round',
    '200m run at the start and after every 20 reps',
    'Death by thrusters',
    '15 cal row or bike',
    'Wear a vest (20/14 lb)',
    'Have fun!',
    'Time: 4 minutes',
    'Run 2 min, walk 1 min x 8',
    '30:30 bike',
    '4 x 400m',
    'Twenty squats',
    'Stretch',
    '"As fast as you dare"',
    '20 leaps in three minutes',
    'Rest 2',
    'Plank 1m',
    'Ski 20',
    "50' walking lunge",
    '1.500 km run',
    '10/10 lunges',
    '3x10 lunges',
    '🚣 500m',
    '400m run (20 squats, 10 dips)',
    '10 Single-Arm Dumbbell Overhead Walking Lunges',
    '200000 m run',
  ])('%s', line => {
    const { routine, questions } = read(`3 rounds\n10 dips\n20 squats\n${line}`);
    expect(questions).toMatchObject([{ kind: 'line', line: 3 }]);
    expect(line).toContain(questions[0].text);
    expect(blocksAsText(routine)).toEqual(['[3x] dips 10 reps; squats 20 reps']);
    expect(routine.note).toBe(questions[0].text);
  });
});

test.each([
  [
    'a cap over several blocks',
    '1k row\nThen 3 rounds: 10 dips, 20 squats\n\nTime cap 15',
    ['Time cap 15'],
  ],
  ['a buy-in under a clock', 'AMRAP 20\nBuy-in: 1k row\n10 dips', ['Buy-in: 1k row']],
  ['rounds inside rounds', '3 rounds\n400m run\n2 rounds\n10 dips', ['2 rounds']],
  ['minutes that do not go round', 'EMOM 10\n1. 5 dips\n2. 6 squats\n3. 7 burpees', ['EMOM 10']],
  [
    'a count of stations that is wrong',
    '3 stations, 2 rounds\n10 dips\n20 squats',
    ['3 stations, 2 rounds'],
  ],
  [
    'a heading with nothing under it',
    'AMRAP 5\n10 dips\n20 squats\n\nThen 3 rounds:',
    ['3 rounds:'],
  ],
  ['a footnote', '5 complexes*\n\n*One is:\n1 clean\n1 jerk', ['One is:', '1 clean', '1 jerk']],
  ['scaled options', '20 dips\n\nScaling:\n10 dips', ['Scaling:', '10 dips']],
  ['a remark after a heading', '4 rounds, be brave\n10 dips', ['be brave']],
])('%s is marked', (_, text, lines) => expect(asked(text)).toEqual(lines));

test('a marked line is made an exercise, kept as a note or dropped', () => {
  const text = '10 dips\nSki 20 @ damper 6';
  const outcomes = ['exercise', 'note', 'drop'].map(answer => answered(text, answer));
  expect(outcomes.map(({ routine }) => [...blocksAsText(routine), routine.note])).toEqual([
    ['[1x] dips 10 reps; Ski 20 reps (@ damper 6)', undefined],
    ['[1x] dips 10 reps', 'Ski 20 @ damper 6'],
    ['[1x] dips 10 reps', undefined],
  ]);
  expect(outcomes.map(({ questions }) => questions[0].answer)).toEqual([
    'exercise',
    'note',
    'drop',
  ]);
});

test('a name that is too long goes on in the note', () =>
  expect(
    blocksAsText(answered('10 Single-Arm Dumbbell Overhead Walking Lunges', 'exercise').routine),
  ).toEqual(['[1x] Single-Arm Dumbbell Overhead Walking 10 reps (Lunges)']));

test.each([
  [
    'EMOM 4\n5 dips\n6 squats',
    {
      inTurn: ['[2x, clocks exercise, everySec 60] dips 5 reps; squats 6 reps'],
      together: ['[4x, clocks round, everySec 60] dips 5 reps; squats 6 reps'],
    },
  ],
  [
    '3 rounds of 5 dips\n6 squats',
    {
      inside: ['[3x] dips 5 reps; squats 6 reps'],
      after: ['[3x] dips 5 reps', '[1x] squats 6 reps'],
    },
  ],
  [
    '2 rounds\n5 dips\nRest 1 min\nThen 6 squats',
    {
      inside: ['[2x] dips 5 reps; rest for 1:00', '[1x] squats 6 reps'],
      after: ['[2x, restAfterSec 60] dips 5 reps', '[1x] squats 6 reps'],
    },
  ],
  [
    'AMRAP 6\n400m run\nMax dips',
    {
      fills: ['[1x, capSec 360] >run 400 meters; dips max reps'],
      repeats: ['[1x, capSec 360, isOneTap, isOpen] >run 400 meters; dips (max)'],
    },
  ],
  [
    'Tabata\ndips\nsquats',
    {
      inTurn: ['[8x] dips for 0:20; rest for 0:10; squats for 0:20; rest for 0:10'],
      oneByOne: [
        '[8x] dips 20 seconds for 0:20; rest for 0:10',
        '[8x, restBetweenSec 10] squats 20 seconds for 0:20',
      ],
    },
  ],
])('%j has two readings, and asks which', (text, readings) => {
  expect(asked(text)).toHaveLength(1);
  for (const [answer, blocks] of Object.entries(readings))
    expect(blocksAsText(answered(text, answer).routine)).toEqual(blocks);
});

test('over 10,000 characters are refused', () => {
  const readOf = length => readText('x'.repeat(length), { language: 'en', defaultName: () => 'A' });
  expect(readOf(10_000).problem).toBeUndefined();
  expect(readOf(10_001)).toEqual({ problem: { code: 'tooLong', max: 10_000 } });
});
