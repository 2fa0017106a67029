import { handset } from './testing/handset';
import { onPhone, pass } from './testing/onPhone';

async function isKeptOnAfter(...calls) {
  for (const isOn of calls) jest.requireActual('./wake').keepScreenOn(isOn);
  await pass();
  return handset.isScreenKeptOn;
}

beforeEach(() => onPhone('android'));

test('a recreated activity is kept on again', async () => {
  expect(await isKeptOnAfter(true)).toBe(true);
  handset.isScreenKeptOn = false;
  expect(await isKeptOnAfter(true)).toBe(true);
});

test('the last of two quick calls holds', async () => {
  expect(await isKeptOnAfter(true, false)).toBe(false);
  expect(await isKeptOnAfter(false, true)).toBe(true);
});
