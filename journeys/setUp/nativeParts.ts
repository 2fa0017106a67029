// What React Native and Expo would get from the system. Other libraries are in `device/testing/libraries`.
jest.mock('expo/src/launch/registerRootComponent', () => jest.fn());

jest.mock('react-native/Libraries/AppState/AppState', () => {
  const { listen } = jest.requireActual('@/device/testing/handset');
  return {
    default: {
      currentState: 'active',
      addEventListener: (event, listener) =>
        listen(event === 'change' ? 'appState' : event, listener),
    },
  };
});

// The test renderer's views have no native tag, of which the bottom sheet would warn.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
