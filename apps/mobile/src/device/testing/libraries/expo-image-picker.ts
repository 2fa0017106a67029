import { handset, nativeCalls } from '../handset';

const { promised } = nativeCalls('expo-image-picker');

export const launchImageLibraryAsync = promised(() =>
  handset.photoToPick
    ? { canceled: false, assets: [{ uri: handset.photoToPick }] }
    : { canceled: true, assets: null },
);
