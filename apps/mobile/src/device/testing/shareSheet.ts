// React Native's `Share`, after Share.js and RCTActionSheetManager.mm. It is the sheet that expo-sharing opens.
import { handset } from './handset';
import { shareAsync } from './libraries/expo-sharing';

export const Share = {
  async share({ url, message }) {
    if (message !== undefined) {
      handset.sharedText = message;
      return { action: 'sharedAction' };
    }
    if (handset.os !== 'ios') throw new Error('Android shares only a message');
    if (handset.cancelsSharing) return { action: 'dismissedAction' };
    await shareAsync(url);
    return { action: 'sharedAction' };
  },
};
