// After ios/AudioModule.swift and ios/AudioPlayer.swift.
import { handset, nativeCalls } from '../handset';

const { sync, promised } = nativeCalls('expo-audio');

const SOUND_MS = 400;

export const setAudioModeAsync = promised(mode => void (handset.audioMode = mode));

function isAudible() {
  const isMutedBySwitch = handset.isSwitchOnSilent && !handset.audioMode?.playsInSilentMode;
  return handset.volume > 0 && !(handset.os === 'ios' && isMutedBySwitch);
}

/** In tests a sound's asset is the name of its file. */
export const createAudioPlayer = sync(name => {
  let onStatus;
  let ending;
  const player = {
    currentTime: 0,
    addListener: (_event, listener) => (onStatus = listener),
    pause: sync(() => clearTimeout(ending)),
    seekTo: promised(async seconds => void (player.currentTime = await seconds)),
    play: sync(() => {
      if (handset.os === 'ios' && handset.isOnCall) throw new Error('Session activation failed');
      // A sound that has played stays at its end.
      if (player.currentTime > 0) return;
      if (isAudible()) handset.heard.push(name);
      player.currentTime = SOUND_MS / 1000;
      ending = setTimeout(() => onStatus?.({ didJustFinish: true }), SOUND_MS);
    }),
  };
  return player;
});
