import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import silence from '../../../assets/sounds/silence.wav';
import { prepareBeeps } from '.';
import { ringDueAlarms } from '../alarm';
import { bestEffort } from '../bestEffort';

const PULSE_MS = 25;
const RARELY_MS = 60_000;
const LEAST_MS_BETWEEN_RESUMES = 1000;

let heldFor: string | undefined;
let shownTitle: string | undefined;
let resumedAt = -Infinity;
let players: { holder: AudioPlayer; pulse?: AudioPlayer } | undefined;

function loopSilence(updateInterval: number): AudioPlayer {
  return Object.assign(createAudioPlayer(silence, { updateInterval }), { loop: true });
}

function createPlayers() {
  const holder = loopSilence(RARELY_MS);
  // Unplugged headphones and the lock screen's button pause it, and the cues would stop with it.
  holder.addListener('playbackStatusUpdate', ({ playing }) => {
    if (
      playing ||
      heldFor === undefined ||
      performance.now() - resumedAt < LEAST_MS_BETWEEN_RESUMES
    )
      return;
    void bestEffort(match);
  });
  // Android's timers stop in the background, but a playing player's reports go on.
  const pulse = Platform.OS === 'android' ? loopSilence(PULSE_MS) : undefined;
  pulse?.addListener('playbackStatusUpdate', ringDueAlarms);
  AppState.addEventListener('change', () => void bestEffort(match));
  return { holder, pulse };
}

function match() {
  const isHeld = heldFor !== undefined;
  if (isHeld) players ??= createPlayers();
  if (!players) return;
  const { holder, pulse } = players;
  // Only its foreground service keeps Android playing. On iOS this would stop the user's music.
  if (Platform.OS === 'android' && shownTitle !== heldFor)
    holder.setActiveForLockScreen(isHeld, { title: heldFor }, { isLiveStream: true });
  shownTitle = heldFor;
  resumedAt = performance.now();
  holder[isHeld ? 'play' : 'pause']();
  pulse?.[isHeld && AppState.currentState !== 'active' ? 'play' : 'pause']();
}

/** Plays silence, which keeps the app running on a locked phone. Without a title it lets go. */
export function holdAudio(title: string | undefined) {
  if (title === heldFor) return;
  heldFor = title;
  void bestEffort(async () => {
    await prepareBeeps();
    match();
  });
}
