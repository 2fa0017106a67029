// What React Native and Expo would get from the system. Other libraries are in `device/testing/libraries`.
jest.mock('expo/src/launch/registerRootComponent', () => jest.fn());

jest.mock('react-native/Libraries/AppState/AppState', () => {
  const { handset, listen } = jest.requireActual('@/device/testing/handset');
  return {
    default: {
      get currentState() {
        return handset.appState;
      },
      addEventListener: (event, listener) =>
        listen(event === 'change' ? 'appState' : event, listener),
    },
  };
});

jest.mock('react-native/Libraries/Components/AccessibilityInfo/AccessibilityInfo', () => {
  const { handset } = jest.requireActual('@/device/testing/handset');
  const { default: info } = jest.requireActual(
    '@react-native/jest-preset/jest/mocks/AccessibilityInfo',
  );
  return {
    default: { ...info, announceForAccessibilityWithOptions: text => handset.spoken.push(text) },
  };
});

jest.mock('react-native/Libraries/Share/Share', () => ({
  default: jest.requireActual('@/device/testing/shareSheet').Share,
}));

jest.mock('react-native/Libraries/Vibration/Vibration', () => ({
  default: jest.requireActual('@/device/testing/vibrator').Vibration,
}));

jest.mock('react-native/Libraries/Utilities/Platform', () => {
  const { handset } = jest.requireActual('@/device/testing/handset');
  const actual = jest.requireActual('react-native/Libraries/Utilities/Platform');
  if (actual.default.OS === 'android')
    Object.defineProperty(actual.default, 'Version', { get: () => handset.version });
  return actual;
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// It chooses its code as it loads, and takes a global Buffer, which no phone has, for a sign of Node.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = Buffer;
  }
});
