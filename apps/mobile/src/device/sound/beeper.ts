import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { getVolume } from 'react-native-volume-manager';
import { bestEffort } from '../bestEffort';
import { loadEachBeep, type Beeper } from './beeps';
import { createPlayer } from './player';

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

async function setMode() {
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
}

export async function createBeeper(): Promise<Beeper> {
  await setMode();
  if (Platform.OS === 'ios') {
    // The volume library starts at its first use. It activates the session, which without the mode
    // could stop the user's music, and resets the category. Nothing waits for its answer.
    await bestEffort(() => void getVolume().catch(() => {}));
    await setMode();
  }
  return loadEachBeep(loadPlayer);
}
