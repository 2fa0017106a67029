import { Share } from 'react-native';

/** Opens the share sheet, which tells the user itself how it went. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
