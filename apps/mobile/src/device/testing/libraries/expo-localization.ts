import { handset, nativeCalls } from '../handset';

const { sync } = nativeCalls('expo-localization');

export const getLocales = sync(() => [{ languageCode: handset.language }]);
