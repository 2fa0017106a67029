import { endProcess } from '@/device/testing/handset';

/** The testing library of the running app: each launch has its own copy of React. */
export let rendering;

/** Starts the app through its entry file, with no module or timer left from an earlier launch. */
export function startProcess(wallMs) {
  jest.useRealTimers();
  jest.resetModules();
  // Before the fake clock, which the testing library would reset as it loads.
  rendering = jest.requireActual('@testing-library/react-native/pure');
  jest.requireActual('@testing-library/react-native/build/matchers/extend-expect');
  jest.useFakeTimers({ now: wallMs, doNotFake: ['nextTick', 'queueMicrotask'] });

  jest.requireActual('../../apps/mobile/index');
  openWindow();
}

/** Mounts the app, also in a process that has outlived its last window. */
export function openWindow() {
  const [[App]] = jest.requireMock('expo/src/launch/registerRootComponent').mock.calls;
  rendering.render(jest.requireActual('react').createElement(App));
}

/** Nothing outside React gets notice, so there is no last save. */
export function killProcess() {
  rendering?.cleanup();
  endProcess();
}
