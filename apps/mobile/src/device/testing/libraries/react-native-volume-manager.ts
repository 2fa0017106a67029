// After ios/VolumeManager.m, ios/VolumeManagerSilentListener.swift and VolumeManagerModule.java.
import { emit, handset, listen, listenersOf, nativeCalls } from '../handset';

const { sync, promised } = nativeCalls('react-native-volume-manager');

const SWITCH_POLL_MS = 2000;
/** The source does not say how soon iOS fills the slider in, so this assumes that it is not at once. */
const SLIDER_EMPTY_MS = 500;

const isIos = handset.os === 'ios';
const startedAt = Date.now();
let reportedSwitch;

// The native module starts with the import, and sets the ambient category.
if (isIos) handset.audioMode = undefined;

function pollSwitch() {
  const isMuted = handset.isSwitchOnSilent;
  if (listenersOf('switch').length === 0 || isMuted === reportedSwitch) return;
  emit('switch', { isMuted, initialQuery: reportedSwitch === undefined });
  reportedSwitch = isMuted;
}

if (isIos) setInterval(pollSwitch, SWITCH_POLL_MS);

export const addSilentListener = sync(listener => listen('switch', listener));

export const addVolumeListener = sync(listener =>
  listen('volume', ({ volume, type = 'music' }) => listener(isIos ? { volume } : { volume, type })),
);

export const getVolume = promised(() => ({
  volume: isIos && Date.now() - startedAt < SLIDER_EMPTY_MS ? 0 : handset.volume,
}));
