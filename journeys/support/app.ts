import { format } from 'node:util';
import { hasRecordings } from '@tracker/core/testing/recordings';
import { Platform } from 'react-native';
import { emit, handset, resetHandset } from '@/device/testing/handset';
import { phone as secureDevice } from '@/device/testing/secureDevice';
import { doze, lock } from './locked';
import { killProcess, openWindow, rendering, startProcess } from './process';
import {
  eventOf,
  layOutNewViews,
  nativeViews,
  pressBack,
  strayTexts,
  swipeBack,
  textOf,
  touch,
} from './view';

export { handset };

export const { OS } = Platform;
export const testOn = os => (os === OS ? test : () => {});

/** Reported as skipped where the real recordings are absent. */
export const testWithRecordingsOn = os => (os === OS && !hasRecordings ? test.skip : testOn(os));

const START_MS = Date.parse('2027-03-10T09:00:00Z');
/** A press sooner than this after the last could be taken for a double tap. */
const TAP_GAP_MS = 600;

let lastTapAt;
let consoleErrors;

/** Does something to the app, lets the time pass, and waits for the screen to follow. */
async function settle(action, ms = 0) {
  await rendering.act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(ms);
  });
  await layOutNewViews();
  expect({ outsideText: strayTexts() }).toEqual({ outsideText: [] });
}

export const app = {
  all: testId => rendering.screen.queryAllByTestId(testId),
  one: target => (typeof target === 'string' ? rendering.screen.getByTestId(target) : target),
  role: (role, name) => rendering.screen.getByRole(role, { name }),
  says: text => rendering.screen.queryAllByText(text).length > 0,
  /** Expects each test id to hold its text, pattern, or list of them. */
  shows(expected) {
    const matcher = text => (text instanceof RegExp ? expect.stringMatching(text) : text);
    for (const [testId, texts] of Object.entries(expected))
      expect({ [testId]: app.all(testId).map(textOf) }).toEqual({
        [testId]: [texts].flat().map(matcher),
      });
  },

  async open(wallMs = START_MS) {
    lastTapAt = -Infinity;
    startProcess(wallMs);
    await settle();
  },
  wait: seconds => settle(undefined, seconds * 1000),
  /** Test ids or views. Time passes only if the last tap was less than 0.6 s ago. */
  async tap(...targets) {
    for (const target of targets) {
      await settle(undefined, Math.max(0, lastTapAt + TAP_GAP_MS - performance.now()));
      await touch(app.one(target));
      lastTapAt = performance.now();
      await settle();
    }
  },
  hold: (target, seconds) => touch(app.one(target), () => app.wait(seconds)),
  type: (target, text) => settle(() => rendering.fireEvent.changeText(app.one(target), text)),
  /** Any other event of a native view, by the name of its handler. */
  send: (target, handler, ...event) =>
    settle(() => app.one(target).props[handler](eventOf(...event))),
  loadImages: () =>
    settle(() => {
      for (const image of nativeViews(view => view.type === 'Image'))
        image.props.onLoad?.(eventOf());
    }),
  back: () => settle(OS === 'android' ? pressBack : swipeBack),

  /** A locked phone: the date moves on while timers and the monotonic clock stand still. */
  async sleep(seconds) {
    await settle(() => emit('appState', 'background'));
    jest.setSystemTime(Date.now() + seconds * 1000);
    await settle(() => emit('appState', 'active'));
  },
  async unlock() {
    handset.isLocked = false;
    await settle(() => emit('appState', 'active'));
  },
  async lockFor(seconds) {
    await lock();
    await doze(seconds);
    await app.unlock();
  },
  /** Android ends the activity, but not the process, which has a service. */
  async swipeAway() {
    await lock();
    rendering.screen.unmount();
    handset.hasLostActivity = true;
  },
  async reopen() {
    openWindow();
    await app.unlock();
  },
  async slide(target, distance) {
    for (const [handler, pageX] of [
      ['Grant', 40],
      ['Move', 40 + distance],
      ['Release', 40 + distance],
    ])
      await app.send(target, `onResponder${handler}`, { pageX });
  },
  async killAndRelaunch(secondsLater = 0) {
    killProcess();
    await app.open(Date.now() + secondsLater * 1000);
  },
};

beforeEach(() => {
  resetHandset({ os: OS, density: jest.requireActual('react-native').PixelRatio.get() });
  secureDevice.files.clear();
  secureDevice.secrets.clear();
  globalThis.healthStore = { willGrant: true, records: [] };
  consoleErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) => consoleErrors.push(format(...parts)));
});

afterEach(() => {
  killProcess();
  expect([consoleErrors, handset.nativeCrash]).toEqual([[], undefined]);
});
