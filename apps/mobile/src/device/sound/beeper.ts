import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import endSound from '../../../assets/sounds/end.wav';
import restSound from '../../../assets/sounds/rest.wav';
import workSound from '../../../assets/sounds/work.wav';
import { startSilenceDetection } from './silence';

export type Beep = 'work' | 'rest' | 'end';

function loadPlayer(source: number): () => void {
  // An audio session that stays active starts the next beep without delay.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  const rewind = () => {
    player.pause();
    return player.seekTo(0).catch(() => {});
  };
  // A finished sound stays at its end. Rewinding it right away lets the next beep start at once.
  player.addListener(
    'playbackStatusUpdate',
    ({ didJustFinish }) => void (didJustFinish && rewind()),
  );
  return () => (player.currentTime > 0 ? void rewind().then(() => player.play()) : player.play());
}

export async function createBeeper(): Promise<(beep: Beep) => void> {
  await startSilenceDetection();
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    allowsRecording: false,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
  const players = {
    work: loadPlayer(workSound),
    rest: loadPlayer(restSound),
    end: loadPlayer(endSound),
  };
  return beep => players[beep]();
}
