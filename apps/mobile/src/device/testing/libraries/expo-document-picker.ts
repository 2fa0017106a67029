// After DocumentPickerModule.kt and DocumentPickerModule.swift.
import { handset, nativeCalls } from '../handset';
import { phone } from '../secureDevice';

const { promised } = nativeCalls('expo-document-picker');

const ADDRESSES = { android: 'content://downloads/document/7', ios: 'file:///tmp/Inbox/picked' };

export const getDocumentAsync = promised(({ type = '*/*', copyToCacheDirectory = true }) => {
  const { bytes, size, mimeType = 'application/octet-stream' } = handset.documentToPick ?? {};
  // A file of another type is greyed out, which leaves only Cancel.
  if (!handset.documentToPick || (type !== '*/*' && ![type].flat().includes(mimeType)))
    return { canceled: true, assets: null };
  if (copyToCacheDirectory && handset.isDiskFull) throw new Error('No space left on device');
  const uri = copyToCacheDirectory ? 'file:///cache/DocumentPicker/copy' : ADDRESSES[handset.os];
  // Without bytes it is listed but cannot be opened, as one in a cloud is when offline.
  if (bytes) phone.files.set(uri, bytes);
  else phone.files.delete(uri);
  return { canceled: false, assets: [{ uri, name: 'picked', mimeType, size: size ?? null }] };
});
