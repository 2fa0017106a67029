import { launchImageLibraryAsync } from 'expo-image-picker';

/** The system's picker needs no permission. Undefined when the user cancels. */
export async function pickPhoto(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri;
}
