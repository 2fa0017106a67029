// After SharingModule.kt and SharingModule.swift. Both resolve alike whether the user shares or cancels.
import { handset, nativeCalls } from '../handset';
import { phone } from '../secureDevice';
import { imageAt } from './react-native-view-shot';

const { promised } = nativeCalls('expo-sharing');

export const shareAsync = promised((uri, options) => {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
  if (!phone.files.has(uri)) return void handset.sharedImages.push(imageAt(uri));
  const bytes = Buffer.from(phone.files.get(uri));
  handset.sharedFiles.push({ name: uri.split('/').at(-1), bytes, ...options });
});
