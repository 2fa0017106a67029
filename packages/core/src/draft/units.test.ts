import { exercisesOf } from '../plan/routine';
import { signatureOf } from '../plan/signature';
import { blocksOf, typedBlocks } from '../testing/blocks';

const read = (...row) => {
  const { value, problems } = typedBlocks(['Row', ...row]);
  return value ? exercisesOf(value)[0] : Object.values(problems)[0].code;
};

test.each([
  ['400m', 400, 'meters'],
  [' 1,000 M ', 1000, 'meters'],
  ['1.000', 1000, 'reps'],
  ['1,5km', 1.5, 'km'],
  ['1 Mile', 1, 'miles'],
  ['20 cal', 20, 'calories'],
  ['15 Wdh.', 15, 'reps'],
  ['2:00', 120, 'seconds'],
  ['20 min', 1200, 'seconds'],
  ['120s', 120, 'seconds'],
])('the target %j is %d %s', (typed, value, unit) =>
  expect(read(typed).target).toEqual({ value, unit }),
);

test.each([
  ['1,000 km', 'ambiguous'],
  ['5 apples', 'notUnit'],
  ['400m-1km', 'notUnit'],
  ['-5 m', 'negative'],
  ['many', 'notNumber'],
  ['21-15-', 'required'],
  ['0:00', 'zeroTime'],
  ['7:00:00', 'overLongest'],
  ['1'.repeat(1e6), 'tooLong'],
])('a target is refused with its cause (%#)', (typed, code) => expect(read(typed)).toBe(code));

test.each([
  ['2x24kg', { value: 24, unit: 'kg', count: 2 }],
  ['2 × 22,5', { value: 22.5, unit: 'kg', count: 2 }],
  ['95 LBS', { value: 95, unit: 'lb' }],
])('the load %j', (load, expected) => expect(read('', { load }).load).toEqual(expected));

test('equal amounts are equal work, and a note is none', () => {
  const [km, meters, mile] = [['1 km', { note: 'easy' }], ['1000 m'], ['1 mi']].map(row =>
    signatureOf(blocksOf(['Row', ...row])),
  );
  expect([km === meters, km === mile]).toEqual([true, false]);
});

test.each([
  [[{ type: 'amrap' }, ['A']], { 'e0.cap': { code: 'required' } }],
  [[['A'], { rounds: '4' }], { 'e1.name': { code: 'emptyBlock' } }],
  [
    [{ rounds: '4' }, ['A', '9-6-3']],
    { 'e1.target': { code: 'ladderLength', found: 3, wanted: 4 } },
  ],
  [[{ type: 'emom' }, ['A', '90s']], { 'e1.target': { code: 'overClock', seconds: 60 } }],
  [[{ role: 'warmUp' }, ['A']], { rows: { code: 'nothingCounts' } }],
  [[['A', Array(100).fill(1).join('-')]], { 'e0.target': { code: 'tooMany', max: 99 } }],
])('a block that cannot be done is refused at its field (%#)', (rows, problems) =>
  expect(typedBlocks(...rows).problems).toEqual(problems),
);
