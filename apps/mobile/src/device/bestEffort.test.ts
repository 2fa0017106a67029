import { bestEffort } from './bestEffort';

test('actions wait for their caller, and start in order past any failure', async () => {
  const log = [];
  void bestEffort(() => new Promise(() => log.push('hangs')));
  const results = Promise.all([
    bestEffort(() => JSON.parse('{')),
    bestEffort(() => Promise.reject(new Error('Refused'))),
    bestEffort(() => log.push('works') && 'answer'),
  ]);
  log.push('caller');
  expect(await results).toEqual([undefined, undefined, 'answer']);
  expect(log).toEqual(['caller', 'hangs', 'works']);
});
