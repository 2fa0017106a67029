import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import silence from '../../../assets/sounds/silence.wav';
import { prepareBeeps } from '.';
import { ringDueAlarms, setAlarm } from '../alarm';
import { bestEffort } from '../bestEffort';

const PULSE_MS = 25;
const RARELY_MS = 60_000;
const LEAST_MS_BETWEEN_MATCHES = 1000;

let heldFor: string | undefined;
let shownTitle: string | undefined;
let matchedAt = -Infinity;
let holder: AudioPlayer | undefined;
let pulse: AudioPlayer | undefined;

const tryToMatch = () => void bestEffort(match);

function loopSilence(updateInterval: number, onReport: (isPlaying: boolean) => void): AudioPlayer {
  const player = createAudioPlayer(silence, { updateInterval });
  player.loop = true;
  player.addListener('playbackStatusUpdate', ({ playing }) => onReport(playing));
  return player;
}

function createHolder(): AudioPlayer {
  let cancelMatch: (() => void) | undefined;
  // Unplugged headphones and the lock screen's button pause it; the end of a call starts it again.
  const player = loopSilence(RARELY_MS, isPlaying => {
    cancelMatch?.();
    if (isPlaying === (heldFor !== undefined)) return;
    // A match causes a report of its own, so a player that cannot start would spin.
    const waitMs = matchedAt + LEAST_MS_BETWEEN_MATCHES - performance.now();
    if (waitMs > 0) cancelMatch = setAlarm(tryToMatch, waitMs);
    else tryToMatch();
  });
  AppState.addEventListener('change', tryToMatch);
  return player;
}

/** Android's timers stop in the background, but a playing player's reports go on. */
function matchPulse(isNeeded: boolean) {
  if (isNeeded) {
    pulse ??= loopSilence(PULSE_MS, isPlaying => {
      // Every player has a media session, through which a headset can pause it.
      if (!isPlaying) void bestEffort(() => pulse?.play());
      ringDueAlarms();
    });
    pulse.play();
  } else {
    // Merely paused, it would wake the main thread at its interval for as long as the app lives.
    pulse?.remove();
    pulse?.release();
    pulse = undefined;
  }
}

function match() {
  const isHeld = heldFor !== undefined;
  if (isHeld) holder ??= createHolder();
  if (!holder) return;
  // Only its foreground service keeps Android playing. On iOS this would stop the user's music.
  if (Platform.OS === 'android' && shownTitle !== heldFor)
    holder.setActiveForLockScreen(isHeld, { title: heldFor }, { isLiveStream: true });
  shownTitle = heldFor;
  matchedAt = performance.now();
  holder[isHeld ? 'play' : 'pause']();
  if (Platform.OS === 'android') matchPulse(isHeld && AppState.currentState !== 'active');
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
