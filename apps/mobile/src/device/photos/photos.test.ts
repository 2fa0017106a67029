function phone({ OS, Version, density = 3, isAllowed = true }) {
  jest.resetModules();
  const library = {
    requestPermissionsAsync: jest.fn(async () => ({ granted: isAllowed })),
    Asset: { create: jest.fn() },
  };
  const images = [];
  jest.doMock('expo-media-library', () => library);
  jest.doMock('expo-sharing', () => ({}));
  jest.doMock('react-native', () => ({
    Platform: { OS, Version },
    PixelRatio: { get: () => density },
  }));
  jest.doMock('react-native-view-shot', () => ({
    async captureRef(_, { width, height, format }) {
      const scale = OS === 'ios' ? density : 1;
      images.push([width * scale, height * scale, format]);
      return OS === 'ios' ? '/tmp/a.png' : 'file:///tmp/a.png';
    },
  }));
  return { photos: jest.requireActual('.').photos, library, images };
}

test.each([
  ['ios', 2],
  ['ios', 3],
  ['android', 1.5],
  ['android', 2.625],
])('%s at density %d captures 1080 × 1920', async (OS, density) => {
  const { photos, images } = phone({ OS, density });
  expect(await photos.capture({})).toBe('file:///tmp/a.png');
  expect(images).toEqual([[1080, 1920, 'png']]);
  expect(photos.captureWidth * density).toBeCloseTo(1080);
});

test.each([
  ['ios', '18.0'],
  ['android', 29],
])('%s %s asks only to write, and saves nothing when refused', async (OS, Version) => {
  const { photos, library } = phone({ OS, Version, isAllowed: false });
  expect(await photos.save('file:///a.png')).toBe('refused');
  expect(library.requestPermissionsAsync.mock.calls).toEqual([[true, []]]);
  expect(library.Asset.create).not.toHaveBeenCalled();
});

test('Android 11 saves without asking', async () => {
  const { photos, library } = phone({ OS: 'android', Version: 30, isAllowed: false });
  expect(await photos.save('file:///a.png')).toBe('saved');
  expect(library.Asset.create.mock.calls).toEqual([['file:///a.png']]);
});
