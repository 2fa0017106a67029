import { Asset } from 'expo-asset';
import type * as phone from './beeper';
import { loadEachBeep } from './beeps';

// expo-audio drops the promise of `play`, so a browser's refusal could not be caught.
function loadPlayer(asset: number) {
  const audio = new Audio(Asset.fromModule(asset).uri);
  return () => {
    audio.currentTime = 0;
    return audio.play();
  };
}

export const createBeeper: typeof phone.createBeeper = () =>
  Promise.resolve(loadEachBeep(loadPlayer));
