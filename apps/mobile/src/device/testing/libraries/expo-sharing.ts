import { handset, nativeCalls } from '../handset';
import { imageAt } from './react-native-view-shot';

const { promised } = nativeCalls('expo-sharing');

export const shareAsync = promised(uri => void handset.sharedImages.push(imageAt(uri)));
