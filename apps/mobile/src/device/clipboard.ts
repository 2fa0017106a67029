import { getStringAsync } from 'expo-clipboard';

/** Empty where there is no text, or the user does not allow pasting. */
export const copiedText = () => getStringAsync().catch(() => '');
