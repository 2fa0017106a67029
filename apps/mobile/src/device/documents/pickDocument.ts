import { getDocumentAsync } from 'expo-document-picker';

/** Of any type, since pickers guess types from names. It is neither copied nor read, so a huge one costs nothing. */
export async function pickDocument() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false, base64: false });
  return assets?.[0];
}
