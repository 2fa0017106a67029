import { app, handset, testOn } from './support/app';
import { doze, isIdle, lock, notification } from './support/locked';
import { play, startInterval, startStations } from './support/workouts';

const onAndroid = testOn('android');

beforeEach(() => app.open());

for (const isAllowed of [true, false])
  onAndroid(
    `a service that Android stops starts anew on a return (shown: ${isAllowed})`,
    async () => {
      handset.notificationAnswer = isAllowed;
      await startStations('Row', 'Ski');
      await lock();
      await doze(60);
      handset.service.stopBySystem();
      await app.unlock();
      await app.wait(1);
      const { service } = handset;
      await play('next', 1);
      expect([handset.nativeCrash, handset.service]).toEqual([undefined, service]);
      expect([!service, notification.read()?.title]).toEqual([
        false,
        isAllowed ? 'Ski' : undefined,
      ]);
      await play('next', 5);
      expect(isIdle()).toBe(true);
    },
  );

onAndroid('a service that is left running is not started anew', async () => {
  await startStations('Row');
  await play(1);
  const { service } = handset;
  await app.lockFor(60);
  await app.wait(1);
  expect(handset.service).toBe(service);
});

onAndroid('a workout ends in the background without the service that Android stopped', async () => {
  await startInterval();
  await lock();
  await doze(10);
  handset.service.stopBySystem();
  await doze(70);
  expect([handset.nativeCrash, isIdle()]).toEqual([undefined, true]);
  await app.unlock();
  await app.tap('summary-home', 'home-again');
  await app.wait(1);
  expect(notification.read()).toBeDefined();
});

testOn('ios')('an iPhone starts no service on a return', async () => {
  await startStations('Row');
  await app.lockFor(60);
  await app.wait(1);
  expect(isIdle()).toBe(true);
});
