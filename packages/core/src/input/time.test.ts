import { readDate, readTime, readTimeOfDay } from './time';

const outcome = ({ value, problem }) => problem?.code ?? value;

test.each([
  ...['4:28', '04:28', '0:04:28', '428', '0428', ' 4 : 28 ', '４：２８'].map(typed => [typed, 268]),
  ['0', 0],
  ['7', 7],
  ['90', 90],
  ['1000', 600],
  ['10428', 3868],
  ['75:00', 4500],
  ['35:00:00', 126_000],
  ['', 'required'],
  ['-4:28', 'negative'],
  ['4.28', 'ambiguousTime'],
  ['4,5', 'ambiguousTime'],
  ...['190', '4:75', '4:5', '1:75:00', 'four', '4:28:', '1 2'].map(typed => [typed, 'notTime']),
  ['100:00:00', 'overLongest'],
  ['9'.repeat(99), 'notTime'],
])('the time %j reads as %s', (typed, expected) => expect(outcome(readTime(typed))).toBe(expected));

test.each([
  ...['2027-03-31', ' 2027/3/31', '31.03.2027', '31. 3. 27', '31/3/2027', '3/31/2027'].map(
    typed => [typed, Date.UTC(2027, 2, 31)],
  ),
  ['4.3.2027', Date.UTC(2027, 2, 4)],
  ['4/3/2027', 'notDate'],
  ...['2027-02-30', '31.13.2027', '1.1.1900', '2027111', 'today', ''].map(typed => [
    typed,
    'notDate',
  ]),
])('the date %j reads as %s', (typed, expected) => expect(outcome(readDate(typed))).toBe(expected));

test.each([
  ...['9:05', '09.05', '905', '0905'].map(typed => [typed, 545]),
  ['18', 1080],
  ...['24:00', '9:60', '9:5', ''].map(typed => [typed, 'notTimeOfDay']),
])('the time of day %j reads as %s', (typed, expected) =>
  expect(outcome(readTimeOfDay(typed))).toBe(expected),
);
