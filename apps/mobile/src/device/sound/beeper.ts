import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { bestEffort } from '../bestEffort';
import { loadEachBeep, type Beeper } from './beeps';
import { createPlayer } from './player';
import { startSilenceDetection } from './silence';

function loadPlayer(asset: number) {
  // A finished sound stays at its end. Rewinding it right away lets the next beep start at once.
  const player = createPlayer(asset, 'once', ({ didJustFinish }) => {
    if (didJustFinish) void bestEffort(rewind);
  });
  function rewind() {
    player.pause();
    return player.seekTo(0);
  }
  return async () => {
    if (player.currentTime > 0) await rewind();
    player.play();
  };
}

export async function createBeeper(): Promise<Beeper> {
  // On iOS the volume library resets the audio category as it starts, so it goes first.
  await bestEffort(startSilenceDetection);
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    allowsRecording: false,
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
  }).catch((error: unknown) => {
    // Android sets the mode and then asks for the speakerphone, for which the app has no permission.
    if (Platform.OS !== 'android') throw error;
  });
  return loadEachBeep(loadPlayer);
}
