import { getAvailableVoicesAsync, speak, stop, type Voice, type WebVoice } from 'expo-speech';
import { Platform } from 'react-native';
import { bestEffort } from './bestEffort';
import { deviceRegion } from './locale';

/** Android passes on only a voice's name. These are Google's and Samsung's names for voices on the phone. */
const ANDROID_OWN_VOICE = /-local$|-SMT/;
/** Words that have waited longer than this for the speech engine would mislead. */
const LONGEST_WAIT_MS = 1500;

/** Counts the requests, so that one which is overtaken says nothing. */
let latest = 0;

function isOnDevice(voice: Voice): boolean {
  if (Platform.OS === 'web') return (voice as WebVoice).localService;
  return Platform.OS === 'ios' || ANDROID_OWN_VOICE.test(voice.identifier);
}

/** Asked each time: given a voice that is gone, the library falls back to any other. */
async function ownVoiceFor(language: string): Promise<Voice | undefined> {
  const voices = (await getAvailableVoicesAsync()).filter(
    voice => voice.language.toLowerCase().startsWith(language) && isOnDevice(voice),
  );
  // Android also lists voices that are not installed; those of the phone's own region mostly are.
  const regions = [deviceRegion(), language.toUpperCase(), 'US'];
  const [regional] = regions.flatMap(region =>
    voices.filter(voice => voice.language.endsWith(`-${region}`)),
  );
  return regional ?? voices[0];
}

/** Also starts the speech engine. A browser without any voice never answers. */
export async function hasOwnVoice(language: string): Promise<boolean> {
  return (await bestEffort(() => ownVoiceFor(language))) !== undefined;
}

export function stopSpeaking() {
  latest++;
  void bestEffort(stop);
}

/** Replaces whatever is being said. Without a voice on the device it says nothing. */
export function say(words: () => string, language: string) {
  stopSpeaking();
  const [request, askedAt] = [latest, performance.now()];
  void bestEffort(async () => {
    const voice = await ownVoiceFor(language);
    if (!voice || request !== latest || performance.now() - askedAt > LONGEST_WAIT_MS) return;
    speak(
      words(),
      // By its language alone iOS takes the user's chosen voice, and with a session of its own it ducks music.
      Platform.OS === 'ios'
        ? { language: voice.language, useApplicationAudioSession: false }
        : { language, voice: voice.identifier },
    );
  });
}
