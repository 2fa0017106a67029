import { handset } from './testing/handset';
import { onPhone, pass } from './testing/onPhone';

test.each([
  ['ios', ['Row']],
  ['android', []],
])('%s announces only what its live regions do not', async (os, spoken) => {
  onPhone(os);
  jest.requireActual('./screenReader').announce('Row');
  await pass();
  expect(handset.spoken).toEqual(spoken);
});
