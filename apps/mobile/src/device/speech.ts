import { getAvailableVoicesAsync, speak, stop, type Voice, type WebVoice } from 'expo-speech';
import { Platform } from 'react-native';
import { setAlarm } from './alarm';
import { bestEffort } from './bestEffort';
import { deviceRegion } from './locale';

/** Android passes on only a voice's name. These are Google's and Samsung's names for voices on the phone. */
const ANDROID_OWN_VOICE = /-local$|-SMT/;
/** Words that have waited longer than this for the speech engine would mislead. */
const LONGEST_WAIT_MS = 1500;

/** Not every engine may report on empty words, so after this it gets some that nobody hears. */
const EMPTY_WORDS_WAIT_MS = 2500;
const LONGEST_START_MS = 5000;

/** `voiceStopped`: Android's engine has not started, or was shut down with the app's window for as long as the process lives. */
export type VoiceState = 'ready' | 'noVoice' | 'voiceStopped';

let engineStart: Promise<void> | undefined;
let hasEngineStarted = false;
/** Counts the requests, so that one which is overtaken says nothing. */
let latest = 0;

function isOnDevice(voice: Voice): boolean {
  if (Platform.OS === 'web') return (voice as WebVoice).localService;
  return Platform.OS === 'ios' || ANDROID_OWN_VOICE.test(voice.identifier);
}

/**
 * Asked for voices while it starts, Android's engine answers in a callback where a failure ends the app.
 * Words wait there safely, and whatever becomes of them, however late, shows that it has started.
 */
function startEngine(): Promise<void> {
  return new Promise(resolve => {
    function done() {
      hasEngineStarted = true;
      resolve();
    }
    const reports = { onStart: done, onDone: done, onStopped: done, onError: done };
    const probe = (text: string) => void bestEffort(() => speak(text, { volume: 0, ...reports }));
    probe('');
    setAlarm(() => hasEngineStarted || probe('1'), EMPTY_WORDS_WAIT_MS);
    setAlarm(resolve, LONGEST_START_MS);
  });
}

/** Asked each time: given a voice that is gone, the library falls back to any other. */
async function ownVoiceFor(language: string): Promise<Voice | undefined> {
  if (Platform.OS === 'android') {
    await (engineStart ??= startEngine());
    if (!hasEngineStarted) throw new Error('The speech engine has not started');
  }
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
export function voiceState(language: string): Promise<VoiceState> {
  return ownVoiceFor(language).then(
    voice => (voice ? 'ready' : 'noVoice'),
    () => (Platform.OS === 'android' ? 'voiceStopped' : 'noVoice'),
  );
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
