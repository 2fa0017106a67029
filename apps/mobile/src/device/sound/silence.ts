import { Platform } from 'react-native';
import { addSilentListener, addVolumeListener, getVolume } from 'react-native-volume-manager';

/** On iOS the library resets the audio category as it starts, so the audio mode is set after this. */
export async function startSilenceDetection() {
  await getVolume();
}

/** Reports whether the media volume is at zero or an iPhone's switch is on silent. */
export function watchSilence(onChange: (isSilenced: boolean) => void): () => void {
  const causes = { volume: false, switch: false };
  const report = (cause: keyof typeof causes, isSilent: boolean) => {
    causes[cause] = isSilent;
    onChange(causes.volume || causes.switch);
  };
  const subscriptions = [
    addSilentListener(({ isMuted }) => report('switch', isMuted)),
    // Android reports every stream, with its type; iOS has only the one.
    addVolumeListener(
      ({ type = 'music', volume }) => type === 'music' && report('volume', volume === 0),
    ),
  ];
  // On iOS getVolume reads a slider that is in no window, and may say 0 at any volume.
  if (Platform.OS === 'android')
    getVolume().then(
      ({ volume }) => report('volume', volume === 0),
      () => {},
    );
  return () => subscriptions.forEach(subscription => subscription.remove());
}
