// After ExpoKeepAwakeManager.kt: only the first tag sets the window's flag.
import { handset, nativeCalls } from '../handset';

const { promised } = nativeCalls('expo-keep-awake');

const tags = new Set();

export const activateKeepAwakeAsync = promised(tag => {
  if (tags.size === 0) handset.isScreenKeptOn = true;
  tags.add(tag);
});

export const deactivateKeepAwake = promised(tag => {
  if (tags.delete(tag) && tags.size === 0) handset.isScreenKeptOn = false;
});
