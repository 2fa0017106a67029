import { toBlob } from 'html-to-image';
import { STORY_PIXELS, type Photos } from './types';

const FILE_NAME = 'workout-story.png';

function download(uri: string) {
  Object.assign(document.createElement('a'), { href: uri, download: FILE_NAME }).click();
  return Promise.resolve('downloaded' as const);
}

export const photos: Photos = {
  captureWidth: STORY_PIXELS.width,
  async capture(view) {
    const blob = await toBlob(view as unknown as HTMLElement, { ...STORY_PIXELS, pixelRatio: 1 });
    if (!blob) throw new Error('The browser drew no image');
    return URL.createObjectURL(blob);
  },
  save: download,
  async share(uri) {
    const files = [new File([await (await fetch(uri)).blob()], FILE_NAME, { type: 'image/png' })];
    if (!navigator.canShare?.({ files })) return download(uri);
    try {
      await navigator.share({ files });
    } catch (error) {
      if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
    }
    return undefined;
  },
};
