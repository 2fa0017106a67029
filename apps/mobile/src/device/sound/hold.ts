import { Platform } from 'react-native';
import silence from '../../../assets/sounds/silence.wav';
import { prepareBeeps } from '.';
import { setAlarm } from '../alarm';
import { bestEffort } from '../bestEffort';
import { onForegroundChange } from '../clock';
import { createPlayer, type Player } from './player';

const LEAST_MS_BETWEEN_MATCHES = 1000;

let isHeld = false;
let matchedAt = -Infinity;
let cancelMatch: (() => void) | undefined;
let holder: Player | undefined;

/** A match causes a report of its own, so a player that cannot start would spin. */
function matchSoon() {
  cancelMatch?.();
  const waitMs = matchedAt + LEAST_MS_BETWEEN_MATCHES - performance.now();
  if (waitMs > 0) cancelMatch = setAlarm(match, waitMs);
  else match();
}

function createHolder(): Player {
  // On iOS a call and unplugged headphones pause it, and a call's end starts it. No button reaches it.
  const player = createPlayer(silence, 'looped', ({ playing }) => {
    if (Platform.OS === 'ios' && playing !== isHeld) matchSoon();
  });
  onForegroundChange(() => isHeld && match());
  return player;
}

async function playOrPause() {
  // Without the audio mode, silence would stop the user's music.
  if (isHeld && !(await prepareBeeps())) throw new Error('Sound is not ready');
  if (isHeld) (holder ??= createHolder()).play();
  else holder?.pause();
}

function match() {
  cancelMatch?.();
  matchedAt = performance.now();
  // During a call, iOS refuses to play.
  void bestEffort(() => playOrPause().catch(() => isHeld && matchSoon()));
}

/**
 * Plays silence while a timed cue lies ahead, which keeps a locked phone from sleeping. In the
 * background an iPhone can give only sound; Android also vibrates and updates its notification.
 */
export function holdForCues(hasCueAhead: boolean, isAudible: boolean) {
  const isNeeded = hasCueAhead && (isAudible || Platform.OS === 'android');
  if (isNeeded === isHeld) return;
  isHeld = isNeeded;
  match();
}
