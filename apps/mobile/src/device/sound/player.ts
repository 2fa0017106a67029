import { createAudioPlayer, createAudioPlaylist } from 'expo-audio';
import { Platform } from 'react-native';

export type Player = {
  currentTime: number;
  play(): void;
  pause(): void;
  seekTo(seconds: number): Promise<void>;
};

type Report = { playing: boolean; didJustFinish: boolean };

/** A start, a pause and an end are reported anyway, and on Android this interval runs even while nothing plays. */
const updateInterval = 60_000;

export function createPlayer(
  asset: number,
  plays: 'once' | 'looped',
  onReport: (report: Report) => void,
): Player {
  const loops = plays === 'looped';
  if (Platform.OS === 'android') {
    // Unlike a player it has no media session, so the headset's buttons stay with the user's music.
    const loop = loops ? 'single' : 'none';
    const playlist = createAudioPlaylist({ sources: [asset], updateInterval, loop });
    playlist.addListener('playlistStatusUpdate', onReport);
    return playlist;
  }
  // Otherwise a sound's end deactivates the session, if a loop is just between two turns.
  const player = createAudioPlayer(asset, { updateInterval, keepAudioSessionActive: !loops });
  player.loop = loops;
  player.addListener('playbackStatusUpdate', onReport);
  return player;
}
