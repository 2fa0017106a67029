import fc from 'fast-check';
import { parse } from 'valibot';
import { readDraft } from '../draft/draft';
import { blankRow } from '../draft/edits';
import { headerFrom } from '../draft/fromRoutine';
import { BLOCK_TYPES, TYPED_UNITS } from '../formats/draftSchemas';
import { ROLES, routineSchema } from '../formats/schemas';
import { exercisesIn, exercisesOf } from '../plan/routine';
import { signatureOf } from '../plan/signature';
import { blocksOf } from '../testing/blocks';
import { read } from '../testing/texts';
import { CHOICES } from './questions';
import { readText } from './readText';
import { MEANINGS, UNITS_BY_WORD } from './vocabulary';
import { writeText } from './writeText';

const oneOf = (...values) => fc.constantFrom(...values);
const sometimes = (...values) => oneOf('', '', ...values);

const figures = oneOf(
  '1',
  '2',
  '3',
  '12',
  '400',
  '1,5',
  '1.000',
  '0',
  '2:00',
  '95/65',
  '21-15-9',
  '8-10',
  '99999',
);
const signs = oneOf(
  ...`,;:()[]/+-x×@"*.!?'#🔥`,
  '\n',
  '\n',
  '\n',
  '\n\n',
  '\n- ',
  '\nA) ',
  '\n1. ',
);
const pieces = fc.oneof(
  { arbitrary: figures, weight: 3 },
  { arbitrary: signs, weight: 3 },
  oneOf(...MEANINGS.keys()),
  oneOf(...UNITS_BY_WORD.keys()),
  {
    arbitrary: oneOf(
      'rounds',
      'rest',
      'min',
      'm',
      'amrap',
      'emom',
      'run',
      'row',
      'squats',
      'then',
      'max',
      'between',
    ),
    weight: 2,
  },
);
const soup = maxLength => fc.array(pieces, { maxLength, size: 'max' });

/** What people call things, and all that the reader could take for something else. */
const labels = fc.oneof(
  oneOf('Run', 'Row', 'Wall balls', 'Zorps', 'Easy run', 'Work', 'Kniebeugen'),
  soup(3).map(words => words.join(' ')),
  fc.string({ unit: 'grapheme', maxLength: 6 }),
);

const exercises = fc.record({
  name: labels,
  kind: oneOf('station', 'station', 'run'),
  target: oneOf('', '1', '4', '45', '90', '2.5', '1000', '9-6-3', '10-20'),
  unit: oneOf(...TYPED_UNITS),
  load: sometimes('22.5', '2x24', '53 lb', '3x1000'),
  note: fc.oneof(oneOf('', ''), labels),
  isMax: oneOf(false, false, false, true),
  waitsForNext: fc.boolean(),
  work: oneOf('20', '20', '90'),
  rest: oneOf('10', '10', '0', '60'),
});

const headers = fc
  .record({
    type: oneOf(...BLOCK_TYPES, 'rounds'),
    rounds: oneOf('1', '2', '3'),
    between: sometimes('30'),
    cap: oneOf('', '0:45', '20'),
    every: oneOf('1:00', '3:00', '90s'),
    after: sometimes('2:00'),
    isOneTap: oneOf(undefined, false, true),
    role: oneOf(undefined, undefined, undefined, ...ROLES),
  })
  .map(header => ({ ...headerFrom(''), ...header }));

const rests = oneOf('30', '1:00').map(target => ({ kind: 'rest', target }));

const routines = fc
  .record({
    name: labels,
    mode: oneOf('station', 'station', 'station', 'circuit', 'interval'),
    rounds: oneOf('1', '3'),
    sets: sometimes('2'),
    setRest: sometimes('1:30'),
    isEmom: oneOf(undefined, true),
    rotates: fc.boolean(),
    rows: fc.array(fc.oneof({ arbitrary: exercises, weight: 3 }, headers, rests), {
      minLength: 1,
      maxLength: 6,
    }),
  })
  .map(({ rows, ...draft }) => {
    const all = rows.map((row, index) => ({ ...blankRow(''), ...row, id: `r${index}` }));
    return readDraft({ ...draft, rows: all, stationPct: 100, runPct: 100 }).value;
  })
  // Rounds of nothing but rests are written out, which is as much rest but other blocks.
  .filter(routine =>
    routine?.blocks.every(block => block.rounds === 1 || exercisesIn(block).length > 0),
  );

const spaced = text => text?.normalize('NFKC').replace(/\s+/g, ' ').trim() || undefined;
const workOf = routine => ({
  name: spaced(routine.name),
  signature: signatureOf(routine),
  rotates: routine.blocks[0].rotates,
  exercises: exercisesOf(routine).map(({ kind, note }) => [kind, spaced(note)]),
});

test.each(['en', 'de'])(
  'what is written in %s reads back as the same work, without a question',
  language =>
    fc.assert(
      fc.property(routines, routine => {
        const text = writeText(routine, language);
        const back = read(text);
        expect({ text, ...workOf(back.routine), asks: back.questions, pair: back.pair }).toEqual({
          text,
          ...workOf(routine),
          asks: [],
          pair: undefined,
        });
      }),
      { numRuns: Number(process.env.RUNS ?? 400), endOnFailure: true },
    ),
);

test('it is written as people would write it', () => {
  const routine = {
    ...blocksOf(
      { role: 'warmUp' },
      ['Run', '1.5 km', { note: 'easy' }],
      { rounds: '4', between: '1:30', after: '2:00' },
      ['Wall balls', '20', { load: '6' }],
      ['Plank', '45s'],
      { type: 'amrap', cap: '8' },
      ['Row', '12 cal'],
    ),
    note: 'Wear a vest',
  };
  expect(writeText(routine, 'en')).toBe(
    'Test\n\nWarm-up\n- 1.5 km Run (easy)\n\n4 rounds, 1:30 rest between rounds\n- 20 Wall balls (6 kg)\n- 45 s Plank\nThen 2 min rest\n\nAMRAP 8 min\n- 12 cal Row\n\nNote: Wear a vest',
  );
  expect(writeText(routine, 'de')).toContain(
    'Aufwärmen\n- 1,5 km Run (easy)\n\n4 Runden, 1:30 Pause zwischen den Runden\n',
  );
  expect(read(writeText(routine, 'de')).routine.note).toBe('Wear a vest');
});

test('any text, with any answers, gives a draft that can be stored or says why not', () =>
  fc.assert(
    fc.property(
      fc.oneof(
        soup(40).map(words => words.join(' ')),
        soup(40).map(words => words.join('')),
        fc.string({ unit: 'binary' }),
      ),
      fc.nat(),
      (text, choice) => {
        const answers = read(text).questions.map(({ key, kind }, index) => [
          key,
          CHOICES[kind][(choice + index) % CHOICES[kind].length],
        ]);
        const { routine, problems } = read(text, { answers: Object.fromEntries(answers) });
        expect(problems ?? parse(routineSchema, routine)).toBeDefined();
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 400), endOnFailure: true },
  ));

test('no word of the user’s own is dropped without a question', () =>
  fc.assert(
    fc.property(soup(20), fc.nat(), (words, place) => {
      words.splice(place % (words.length + 1), 0, 'zorp');
      const { draft, questions } = read(words.join(' '));
      expect(JSON.stringify([draft, questions])).toContain('zorp');
    }),
    { numRuns: Number(process.env.RUNS ?? 400), endOnFailure: true },
  ));

test.each([
  '1-',
  '1/',
  '(',
  '"',
  '„',
  '*',
  ' ',
  'a ',
  'a, ',
  '1 a ',
  '1 dip\n',
  'zorp\n',
  '99 x AMRAP 5\n1 dip\n',
  'rest 10 (',
  '1 dip before each station\n2 dips\n',
  '3 rounds ',
  'of ',
])('%j over and over, up to the limit, comes to an end', piece => {
  const { value, problem } = readText(piece.repeat(10_000 / piece.length), {
    language: 'en',
    defaultName: () => 'A',
  });
  expect(problem?.code === 'tooMany' || value.draft.rows.length <= 10_000).toBe(true);
});
