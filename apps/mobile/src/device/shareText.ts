import { Share } from 'react-native';

/** A browser copies instead. */
export const HAS_SHARE_SHEET: boolean = true;

export async function shareText(message: string) {
  await Share.share({ message });
}
