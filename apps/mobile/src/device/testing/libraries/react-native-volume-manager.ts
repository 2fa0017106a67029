// After ios/VolumeManager.m, ios/VolumeManagerSilentListener.swift and VolumeManagerModule.java.
import { emit, handset, listen, listenersOf, nativeCalls } from '../handset';

const { sync, promised } = nativeCalls('react-native-volume-manager');

const SWITCH_POLL_MS = 2000;
/** The source does not say how soon iOS fills the slider in, so this assumes that it is not at once. */
const SLIDER_EMPTY_MS = 500;

const isIos = handset.os === 'ios';
let startedAt;
let reportedSwitch;

function pollSwitch() {
  const isMuted = handset.isSwitchOnSilent;
  if (listenersOf('switch').length === 0 || isMuted === reportedSwitch) return;
  emit('switch', { isMuted, initialQuery: reportedSwitch === undefined });
  reportedSwitch = isMuted;
}

/** The native module starts with the import, which Metro puts off until the first use. */
const starting =
  call =>
  (...args) => {
    if (isIos && startedAt === undefined) {
      startedAt = Date.now();
      // It asks for the ambient category, with an option for recording that iOS may refuse, and
      // activates the session either way. This assumes the worse outcome of each.
      if (handset.audioMode?.interruptionMode !== 'mixWithOthers') handset.hasStoppedMusic = true;
      handset.audioMode = undefined;
      setInterval(pollSwitch, SWITCH_POLL_MS);
    }
    return call(...args);
  };

export const addSilentListener = starting(sync(listener => listen('switch', listener)));

const asReported = ({ volume, type = 'music' }) => (isIos ? { volume } : { volume, type });

export const addVolumeListener = starting(
  sync(listener => listen('volume', change => listener(asReported(change)))),
);

const isSliderEmpty = () => isIos && Date.now() - startedAt < SLIDER_EMPTY_MS;

export const getVolume = starting(
  promised(() => ({ volume: isSliderEmpty() ? 0 : handset.volume })),
);
