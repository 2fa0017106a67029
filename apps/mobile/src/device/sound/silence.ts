import { AppState, Platform } from 'react-native';
import { addSilentListener, addVolumeListener, getVolume } from 'react-native-volume-manager';
import { prepareBeeps } from '.';
import { bestEffort } from '../bestEffort';

/** On iOS the library reads the volume off a system slider, which may say 0 while it is new. */
const SLIDER_SETTLE_MS = 1000;

/** Outlives each watcher: the library reports the switch once a process, and then only changes. */
let isSwitchOnSilent = false;

type OnChange = (isSilenced: boolean) => void;

function watch(onChange: OnChange): () => void {
  let isWatching = true;
  let isVolumeAtZero = false;
  const report = () => isWatching && onChange(isVolumeAtZero || isSwitchOnSilent);

  function noteSwitch({ isMuted }: { isMuted: boolean }) {
    isSwitchOnSilent = isMuted;
    report();
  }

  // Android reports every stream, with its type; iOS has only the one.
  function noteVolume({ type = 'music', volume }: { type?: string; volume: number }) {
    if (type !== 'music') return;
    isVolumeAtZero = volume === 0;
    report();
  }

  const readVolume = () => void bestEffort(async () => noteVolume(await getVolume()));
  const firstReading = setTimeout(readVolume, Platform.OS === 'ios' ? SLIDER_SETTLE_MS : 0);
  const subscriptions = [
    () => addSilentListener(noteSwitch),
    () => addVolumeListener(noteVolume),
    // Changes in the background are not reported.
    () => AppState.addEventListener('change', state => state === 'active' && readVolume()),
  ].map(bestEffort<{ remove(): void }>);
  report();

  return () => {
    isWatching = false;
    clearTimeout(firstReading);
    for (const subscription of subscriptions)
      void bestEffort(async () => (await subscription)?.remove());
  };
}

/** Reports whether the media volume is at zero or an iPhone's switch is on silent. */
export function watchSilence(onChange: OnChange): () => void {
  if (Platform.OS !== 'ios') return watch(onChange);
  let isWanted = true;
  let stop: (() => void) | undefined;
  onChange(isSwitchOnSilent);
  // Only the beeper starts the library without harm to the audio mode and the user's music.
  void prepareBeeps().then(beeper => {
    if (beeper && isWanted) stop = watch(onChange);
  });
  return () => {
    isWanted = false;
    stop?.();
  };
}
