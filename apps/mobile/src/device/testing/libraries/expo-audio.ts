// After AudioModule.swift, AudioPlayer.swift, AudioModule.kt and BaseAudioPlayer.kt.
import { handset, nativeCalls } from '../handset';

const { sync, promised } = nativeCalls('expo-audio');

const SOUND_MS = 400;

export const setAudioModeAsync = promised(mode => void (handset.audioMode = mode));

function isAudible() {
  const isMutedBySwitch = handset.isSwitchOnSilent && !handset.audioMode?.playsInSilentMode;
  return handset.volume > 0 && !(handset.os === 'ios' && isMutedBySwitch);
}

/** In tests a sound's asset is the name of its file. */
export const createAudioPlayer = sync((name, { updateInterval = 500 } = {}) => {
  let onStatus;
  let ending;
  const player = {
    currentTime: 0,
    updateInterval,
    report: status => onStatus?.(status),
    addListener: (_event, listener) => (onStatus = listener),
    setActiveForLockScreen: sync(
      (isActive, { title }) => (handset.serviceTitle = isActive ? title : undefined),
    ),
    pause: sync(() => {
      clearTimeout(ending);
      if (handset.looping.delete(player)) player.report({ playing: false });
    }),
    seekTo: promised(async seconds => void (player.currentTime = await seconds)),
    play: sync(() => {
      if (handset.os === 'ios' && handset.isOnCall) throw new Error('Session activation failed');
      if (handset.appState !== 'active' && !handset.audioMode?.shouldPlayInBackground) return;
      if (handset.looping.has(player)) return;
      if (player.loop) {
        handset.looping.add(player);
        return void player.report({ playing: true });
      }
      // A sound that has played stays at its end.
      if (player.currentTime > 0) return;
      if (isAudible()) handset.heard.push(name);
      player.currentTime = SOUND_MS / 1000;
      ending = setTimeout(() => player.report({ didJustFinish: true }), SOUND_MS);
    }),
    remove: () => {},
    release() {
      handset.looping.delete(player);
      handset.players.delete(player);
    },
  };
  handset.players.add(player);
  return player;
});
