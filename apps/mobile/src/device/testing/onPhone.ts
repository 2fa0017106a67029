import { handset, listen, resetHandset } from './handset';

/** For adapters' tests: a fresh process on a fresh phone, with only as much of React Native as they use. */
export function onPhone(os, settings) {
  jest.resetModules();
  jest.useFakeTimers();
  resetHandset({ os, ...settings });
  jest.doMock('react-native', () => ({
    Platform: { OS: os, Version: handset.version },
    PixelRatio: { get: () => handset.density },
    Share: jest.requireActual('./shareSheet').Share,
    Vibration: jest.requireActual('./vibrator').Vibration,
    AppState: {
      get currentState() {
        return handset.appState;
      },
      addEventListener: (_event, listener) => listen('appState', listener),
    },
    AccessibilityInfo: { announceForAccessibilityWithOptions: text => handset.spoken.push(text) },
  }));
}

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
