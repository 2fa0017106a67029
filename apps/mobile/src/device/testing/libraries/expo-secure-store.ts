import { nativeCalls } from '../handset';
import { secureStore } from '../secureDevice';

const { promised } = nativeCalls('expo-secure-store');

export const getItemAsync = promised(secureStore.getItemAsync);
export const setItemAsync = promised(secureStore.setItemAsync);
