// After SpeechModule.kt and SpeechModule.swift.
import { handset, nativeCalls } from '../handset';

const { sync, promised } = nativeCalls('expo-speech');

const ENGINE_START_MS = 20;

/** Android's engine starts at its first use. This is what waits for its callback. */
let delayed = handset.os === 'android' ? [] : undefined;

function onInit() {
  const calls = delayed;
  delayed = undefined;
  try {
    calls.forEach(call => call());
  } catch (error) {
    handset.nativeCrash = error.message;
  }
}

function onceStarted(call) {
  if (!delayed) return call();
  // The activity's end creates the engine only to shut it down, and then it never calls back.
  if (delayed.push(call) === 1 && !handset.hasLostActivity)
    setTimeout(onInit, handset.engineStartMs ?? ENGINE_START_MS);
}

/** Android's list is null for some engines, and for all once the activity's end has shut them down. */
function voices() {
  if (!handset.voices || handset.hasLostActivity) throw new Error('Unable to get voices');
  return handset.voices;
}

export const getAvailableVoicesAsync = promised(
  () => new Promise(resolve => onceStarted(() => resolve(voices()))),
);

export const stop = promised(() => void (handset.queuedSpeech = []));

/** Utterances queue up. Android takes its default voice, here the first, unless a known one is named. */
export const speak = sync((text, { voice, volume, onDone }) =>
  onceStarted(() => {
    if (handset.hasLostActivity) return;
    if (!text) return void (handset.ignoresEmptySpeech || onDone?.());
    if (volume === 0) return void onDone?.();
    const speaker =
      handset.voices.find(({ identifier }) => identifier === voice) ?? handset.voices[0];
    if (handset.os === 'android' && speaker.identifier.endsWith('-network'))
      handset.sentToNetwork = text;
    handset.queuedSpeech = [...(handset.queuedSpeech ?? []), text];
    handset.said.push(text);
  }),
);
