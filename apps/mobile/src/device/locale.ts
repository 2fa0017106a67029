import { getLocales, type Locale } from 'expo-localization';

/** Most preferred first. None if the device will not tell. */
function locales(): Locale[] {
  try {
    return getLocales();
  } catch {
    return [];
  }
}

export const deviceLanguages = () => locales().flatMap(locale => locale.languageCode ?? []);

export const deviceRegion = () => locales()[0]?.regionCode;
