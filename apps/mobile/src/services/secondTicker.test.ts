import { everySecond } from './secondTicker';

jest.mock('@/device/clock', () => ({
  isOutOfSight: () => false,
  onForegroundChange: () => () => {},
}));

test('a clock that joins just as another’s second is due does not cost it that second', () => {
  jest.useFakeTimers();
  let [nowMs, shown] = [0, 0];
  const stops = [
    everySecond(
      () => nowMs,
      () => (shown = Math.floor(nowMs / 1000)),
    ),
  ];
  nowMs = 1001;
  stops.push(
    everySecond(
      () => nowMs - 1000,
      () => {},
    ),
  );
  jest.advanceTimersByTime(500);
  expect(shown).toBe(1);
  stops.forEach(stop => stop());
});
