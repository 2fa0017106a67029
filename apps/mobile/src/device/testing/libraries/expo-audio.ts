// After AudioModule.swift, AudioPlayer.swift, AudioModule.kt, AudioPlayer.kt and AudioPlaylist.kt.
import { handset, nativeCalls } from '../handset';

const { sync, promised } = nativeCalls('expo-audio');

const SOUND_MS = 400;
const DEACTIVATION_MS = 100;

/** On Android the speakerphone is asked for last, when the mode is set. */
export const setAudioModeAsync = promised(mode => {
  handset.audioMode = mode;
  if (handset.refusesSpeakerphone) throw new Error('SecurityException');
});

function isAudible() {
  const isMutedBySwitch = handset.isSwitchOnSilent && !handset.audioMode?.playsInSilentMode;
  return handset.volume > 0 && !(handset.os === 'ios' && isMutedBySwitch);
}

/** A loop that is between two turns does not count as playing, and stops with the session, unreported. */
function deactivateSession() {
  if (handset.os === 'ios' && handset.isLoopBetweenTurns) handset.looping.clear();
}

/** In tests a sound's asset is the name of its file. */
function createPlayable(name, statusEvent, { keepAudioSessionActive, ...traits }) {
  let onStatus;
  let ending;

  function end() {
    onStatus?.({ playing: false, didJustFinish: true });
    if (!keepAudioSessionActive) setTimeout(deactivateSession, DEACTIVATION_MS);
  }

  const player = {
    ...traits,
    currentTime: 0,
    addListener: (event, listener) => event === statusEvent && (onStatus = listener),
    pause: sync(() => {
      clearTimeout(ending);
      if (handset.looping.delete(player)) onStatus?.({ playing: false });
    }),
    seekTo: promised(async seconds => void (player.currentTime = await seconds)),
    play: sync(() => {
      if (handset.os === 'ios' && handset.isOnCall) throw new Error('Session activation failed');
      if (handset.appState !== 'active' && !handset.audioMode?.shouldPlayInBackground) return;
      if (handset.looping.has(player)) return;
      if (player.loop) {
        handset.looping.add(player);
        return void onStatus?.({ playing: true });
      }
      // A sound that has played stays at its end.
      if (player.currentTime > 0) return;
      if (isAudible()) handset.heard.push(name);
      player.currentTime = SOUND_MS / 1000;
      ending = setTimeout(end, SOUND_MS);
    }),
  };
  handset.players.add(player);
  return player;
}

export const createAudioPlayer = sync((name, { updateInterval = 500, ...options } = {}) =>
  createPlayable(name, 'playbackStatusUpdate', {
    ...options,
    updateInterval,
    hasMediaSession: handset.os === 'android',
  }),
);

export const createAudioPlaylist = sync(({ sources, updateInterval = 500, loop = 'none' }) =>
  createPlayable(sources[0], 'playlistStatusUpdate', { updateInterval, loop: loop !== 'none' }),
);
