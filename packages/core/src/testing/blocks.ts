import fc from 'fast-check';
import { readDraft } from '../draft/draft';
import { blankRow, withName } from '../draft/edits';
import { headerFrom } from '../draft/fromRoutine';
import { BLOCK_TYPES } from '../formats/draftSchemas';
import { ROLES } from '../formats/schemas';

/**
 * A station workout as it would be typed. A row is `[name, target, more]`,
 * `{ rest: '1:00' }`, or an object with a header's fields.
 */
export function typedBlocks(...rows) {
  const rowOf = (row, id) => {
    if (Array.isArray(row))
      return {
        ...blankRow(id),
        ...withName(blankRow(id), row[0], ['run']),
        target: row[1] ?? '',
        ...row[2],
      };
    return row.rest
      ? { ...blankRow(id), kind: 'rest', target: row.rest }
      : { ...headerFrom(id), ...row };
  };
  return readDraft({
    mode: 'station',
    name: 'Test',
    rounds: '1',
    stationPct: 100,
    runPct: 100,
    rows: rows.map((row, index) => rowOf(row, `e${index}`)),
  });
}

export function blocksOf(...rows) {
  const { value, problems } = typedBlocks(...rows);
  if (problems) throw new Error(JSON.stringify(problems));
  return value;
}

export const MAX = { isMax: true };

const sometimes = (...values) => fc.constantFrom('', '', ...values);

const headers = fc.record({
  type: fc.constantFrom(...BLOCK_TYPES, 'rounds'),
  rounds: fc.constantFrom('1', '2', '3'),
  between: sometimes('8'),
  cap: fc.constantFrom('', '0:45', '1:00', '2'),
  every: fc.constantFrom('20', '40'),
  after: sometimes('12'),
  isOneTap: fc.constantFrom(undefined, false, true),
  role: fc.constantFrom(undefined, undefined, undefined, ...ROLES),
});

const rows = fc.constantFrom(
  ['Squats', '10'],
  ['Run', '20 m'],
  ['Plank', '0:10'],
  ['Hold', '0:10', { waitsForNext: true }],
  ['Swings', '9-6-3'],
  ['Sprint', '5-10-15 s'],
  ['Row', '15', MAX],
  ['Burpees', '', MAX],
  { rest: '7' },
);

export const blockRoutines = fc
  .array(fc.tuple(headers, fc.array(rows, { minLength: 1, maxLength: 4 })), {
    minLength: 1,
    maxLength: 3,
  })
  .map(blocks => typedBlocks(...blocks.flatMap(([header, own]) => [header, ...own])).value)
  .filter(Boolean);
