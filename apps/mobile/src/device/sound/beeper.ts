import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import endSound from '../../../assets/sounds/end.wav';
import restSound from '../../../assets/sounds/rest.wav';
import workSound from '../../../assets/sounds/work.wav';
// On iOS this import resets the audio category, so it must come before the mode is set.
import './silence';

export type Beep = 'work' | 'rest' | 'end';

export async function createBeeper(): Promise<(beep: Beep) => void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    allowsRecording: false,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
  // An audio session that stays active starts the next beep without delay.
  const load = (source: number) => createAudioPlayer(source, { keepAudioSessionActive: true });
  const players = { work: load(workSound), rest: load(restSound), end: load(endSound) };
  return beep => {
    const player = players[beep];
    // A finished sound stays at its end until it is rewound.
    player
      .seekTo(0)
      .then(() => player.play())
      .catch(() => {});
  };
}
