// After ClipboardModule.kt and ClipboardModule.swift. Both give an empty text where there is none or pasting is denied.
import { handset, nativeCalls } from '../handset';

export const getStringAsync = nativeCalls('expo-clipboard').promised(() => handset.clipboard ?? '');
