import { sizeOf } from '../plan/routine';
import { signatureOf } from '../plan/signature';
import { hasRecordings, readWorkouts } from '../testing/recordings';
import { read } from '../testing/texts';
import { writeText } from './writeText';

const testPublished = hasRecordings ? test : test.skip;

testPublished('the training days have the sizes that were worked out from them', () => {
  const sizes = readWorkouts('training-days').map(text => {
    const { routine, questions } = read(text);
    const { exercises, runMeters } = sizeOf(routine);
    return questions.length > 1 ? 'marked' : [exercises, runMeters];
  });
  expect(sizes).toEqual([
    [6, 1000],
    'marked',
    [5, 0],
    [12, 0],
    [42, 1200],
    [20, 5000],
    [6, 0],
    [3, 0],
    [8, 8800],
    [10, 0],
    [16, 8000],
    [20, 1600],
  ]);
});

testPublished(
  'at least 85 of the 119 workouts need no question, and all read back from the app’s text',
  () => {
    const readings = readWorkouts('workouts').map(text => read(text));
    expect(
      readings.filter(({ questions }) => questions.length === 0).length,
    ).toBeGreaterThanOrEqual(85);
    for (const { routine } of readings)
      expect(signatureOf(read(writeText(routine, 'de')).routine)).toBe(signatureOf(routine));
  },
);

testPublished(
  'a plain list of rounds has a row for each line, with the number that the line starts with',
  () => {
    const plain = readWorkouts('workouts').filter(
      text =>
        /^(\d+ Rounds? )?For Time\n(\d[\d,]* [^\n*]*\n)+$/i.test(text) &&
        !/every|each|Accumulated|Round/.test(text.slice(text.indexOf('\n'))),
    );
    expect(plain.length).toBeGreaterThan(40);
    for (const text of plain) {
      const [heading, ...lines] = text.trim().split('\n');
      const [{ rounds, items }] = read(text).routine.blocks;
      const written = items.map(({ target, note }) =>
        Number(/^(\d+) (?:yard|foot)/.exec(note)?.[1] ?? target.value),
      );
      expect([rounds, written]).toEqual([
        parseInt(heading) || 1,
        lines.map(line => parseInt(line.replace(',', ''))),
      ]);
    }
  },
);
