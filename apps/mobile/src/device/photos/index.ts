import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { STORY_PIXELS, type Photos } from './types';

/** From Android 11 on, adding a picture needs no permission. */
const LAST_ANDROID_WITH_WRITE_PERMISSION = 29;

async function maySave(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version > LAST_ANDROID_WITH_WRITE_PERMISSION)
    return true;
  return (await requestPermissionsAsync(true, [])).granted;
}

export const photos: Photos = {
  captureWidth: STORY_PIXELS.width / PixelRatio.get(),
  async capture(view) {
    // view-shot's size is in points on iOS and in pixels on Android.
    const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const path = await captureRef(view, {
      format: 'png',
      width: STORY_PIXELS.width / unit,
      height: STORY_PIXELS.height / unit,
      // The default on iOS draws only what is on screen, and the view may be taller.
      useRenderInContext: true,
    });
    // iOS answers with a bare path.
    return path.startsWith('file://') ? path : `file://${path}`;
  },
  async save(uri) {
    if (!(await maySave())) return 'refused';
    await Asset.create(uri);
    return 'saved';
  },
  async share(uri) {
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
    return undefined;
  },
};
