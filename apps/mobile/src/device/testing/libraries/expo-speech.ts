// After SpeechModule.kt and SpeechModule.swift.
import { handset, nativeCalls } from '../handset';

const { sync, promised } = nativeCalls('expo-speech');

export const getAvailableVoicesAsync = promised(() => handset.voices);

export const stop = promised(() => void (handset.queuedSpeech = []));

/** Utterances queue up. Android takes its default voice, here the first, unless a known one is named. */
export const speak = sync((text, { voice }) => {
  const speaker =
    handset.voices.find(({ identifier }) => identifier === voice) ?? handset.voices[0];
  if (handset.os === 'android' && speaker.identifier.endsWith('-network'))
    handset.sentToNetwork = text;
  handset.queuedSpeech = [...(handset.queuedSpeech ?? []), text];
  handset.said.push(text);
});
