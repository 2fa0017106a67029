import { setStringAsync } from 'expo-clipboard';
import type * as phone from './shareText';

export const HAS_SHARE_SHEET = false;

export const shareText: typeof phone.shareText = async text => {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
};
