import { getDocumentAsync } from 'expo-document-picker';

/** Of any type, since pickers guess types from names. It may be huge, so no copy is asked for, though iOS makes one. */
export async function pickDocument() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false, base64: false });
  return assets?.[0];
}
