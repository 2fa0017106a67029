import { handset, nativeCalls } from '../handset';

const { promised } = nativeCalls('expo-haptics');

export const ImpactFeedbackStyle = { Light: 'light', Medium: 'medium', Heavy: 'heavy' };
export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' };

export const impactAsync = promised(style => void handset.felt.push(style));
export const notificationAsync = impactAsync;
