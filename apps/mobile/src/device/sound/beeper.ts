import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { bestEffort } from '../bestEffort';
import { loadEachBeep, type Beeper } from './beeps';
import { startSilenceDetection } from './silence';

function loadPlayer(asset: number) {
  const player = createAudioPlayer(asset);
  const rewind = () => {
    player.pause();
    return player.seekTo(0);
  };
  // A finished sound stays at its end. Rewinding it right away lets the next beep start at once.
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (didJustFinish) void bestEffort(rewind);
  });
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
  });
  return loadEachBeep(loadPlayer);
}
