import { handset } from '../testing/handset';
import { onPhone } from '../testing/onPhone';

const STORY = { size: [1080, 1920], drawn: [1080, 1920] };

async function saveStory(os, settings) {
  onPhone(os, settings);
  const { photos } = jest.requireActual('.');
  const width = photos.captureWidth;
  const canvas = { props: { style: { width, height: (width * 16) / 9 } } };
  return photos.save(await photos.capture(canvas));
}

test.each([
  ['ios', 2],
  ['ios', 3],
  ['android', 1.5],
  ['android', 2.625],
])('%s at density %d saves a canvas that fills 1080 × 1920', async (os, density) => {
  expect(await saveStory(os, { density })).toBe('saved');
  expect(handset.savedImages).toEqual([STORY]);
});

test.each([
  ['ios', '18.0'],
  ['android', 29],
])('%s %s asks only to write, and saves nothing when refused', async (os, version) => {
  expect(await saveStory(os, { version, allowsPhotos: false })).toBe('refused');
  expect(handset).toMatchObject({ permissionRequests: ['add photos'], savedImages: [] });
});

test('Android 11 saves without asking', async () => {
  expect(await saveStory('android', { version: 30, allowsPhotos: false })).toBe('saved');
  expect(handset).toMatchObject({ permissionRequests: [], savedImages: [STORY] });
});
