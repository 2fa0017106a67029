import { expect, test } from './support/app';
import { seasonOf } from './support/athlete';
import { decodePng, plainPng, saveStory } from './support/png';

test.use({ deviceScaleFactor: 3 });

const BLUE = [0, 0, 255, 255];

async function choosePhoto(app, buffer) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('story-photo'),
  ]);
  await chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test.beforeEach(async ({ app }) => {
  await app.open(seasonOf());
  await app.id('recent-row').first().click();
  await app.tap('summary-share', 'summary-story');
  await expect(app.id('story-save')).toBeVisible();
  await app.jump(1);
  await app.page.clock.resume();
});

test('an overlay that is dragged and scaled on a photo is saved as previewed', async ({ app }) => {
  await choosePhoto(app, plainPng(400, 300, BLUE));
  for (let step = 0; step < 4; step++) await app.button('Smaller').click();
  await app.drag(app.id('story-preview'), 30, -150);
  const saved = await saveStory(app);
  const preview = decodePng(
    await app.id('story-preview').screenshot({ style: '[role=status],[aria-live]{display:none}' }),
  );

  const grid = Array.from({ length: 400 }, (_, cell) => [
    0.05 + (cell % 20) * 0.045,
    0.05 + Math.floor(cell / 20) * 0.045,
  ]);
  const isPhoto = (image, [x, y]) => image.pixel(x, y)[2] > 250 && image.pixel(x, y)[0] < 5;
  expect([saved.width, saved.height, saved.pixel(0, 0), saved.pixel(0.5, 0.55)]).toEqual([
    1080,
    1920,
    BLUE,
    BLUE,
  ]);
  expect(isPhoto(saved, [0.6, 0.25])).toBe(false);
  // A point right on the overlay's edge may fall on either side.
  expect(
    grid.filter(point => isPhoto(saved, point) !== isPhoto(preview, point)).length,
  ).toBeLessThan(8);
});

test('a file that is no picture gets a message, and the overlay can still be saved', async ({
  app,
}) => {
  await choosePhoto(app, Buffer.from('not a picture'));
  await expect(app.text('That photo cannot be opened.')).toBeVisible();
  expect((await saveStory(app)).pixel(0, 0)[3]).toBe(0);
});

test('a double tap saves one image', async ({ app }) => {
  await app.page.evaluate(() => {
    window.saved = 0;
    HTMLAnchorElement.prototype.click = () => window.saved++;
    // However long the first image takes, the second touch comes 200 ms after the first.
    const times = [1e6, 1e6 + 200];
    addEventListener(
      'click',
      event => Object.defineProperty(event, 'timeStamp', { value: times.shift() ?? 2e6 }),
      true,
    );
  });
  await app.tap('story-save');
  await expect(app.text('Image downloaded')).toBeVisible();
  await app.tap('story-save');
  await expect(app.id('story-save')).toBeEnabled();
  expect(await app.page.evaluate(() => window.saved)).toBe(1);
});

test('sharing hands over the image, and cancelling says nothing', async ({ app }) => {
  await app.page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      window.sharedType = files[0].type;
      throw new DOMException('Cancelled', 'AbortError');
    };
  });
  await app.tap('story-share');
  await expect.poll(() => app.page.evaluate(() => window.sharedType)).toBe('image/png');
  await expect(app.id('story-share')).toBeEnabled();
  await expect(app.text('That did not work')).toHaveCount(0);
});
