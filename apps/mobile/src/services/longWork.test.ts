import { stepThrough } from '@tracker/core/exchange/work';
import { runInSlices, useLongWork } from './longWork';

let spentMs;

beforeEach(() => {
  jest.useFakeTimers();
  spentMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => spentMs);
});

const stepsOf = (count, ms) => stepThrough(Array(count).fill(), () => (spentMs += ms));

test('long work shows its progress and gives way to the screen between slices', async () => {
  const done = runInSlices('restoring', stepsOf(10, 10));
  expect([spentMs, useLongWork.getState()]).toEqual([30, { task: 'restoring', percent: 30 }]);
  await jest.runAllTimersAsync();
  await done;
  expect([spentMs, useLongWork.getState().task]).toEqual([100, undefined]);
});

test('work that throws leaves the app idle', async () => {
  function* failing() {
    yield* stepsOf(1, 100);
    throw new Error('Broken');
  }
  const outcome = runInSlices('saving', failing()).catch(error => error.message);
  await jest.runAllTimersAsync();
  expect([await outcome, useLongWork.getState().task]).toEqual(['Broken', undefined]);
});
