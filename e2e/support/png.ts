import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';

export function decodePng(bytes) {
  const { width, height, data } = PNG.sync.read(bytes);
  /** Red, green, blue and alpha at a share of the width and height. */
  const pixel = (x, y) => {
    const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
    return [...data.subarray(offset, offset + 4)];
  };
  return { width, height, pixel };
}

export function plainPng(width, height, colour) {
  const png = new PNG({ width, height });
  png.data.fill(Buffer.from(colour));
  return PNG.sync.write(png);
}

/** Capturing waits for frames, so the page's clock runs from here on. */
export async function saveStory(app) {
  await app.jump(0.5);
  await app.page.clock.resume();
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('story-save')]);
  if (process.env.SCREENSHOTS)
    await download.saveAs(`${process.env.SCREENSHOTS}/story-${Date.now()}.png`);
  return decodePng(readFileSync(await download.path()));
}
