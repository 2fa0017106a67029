import { getLocales } from 'expo-localization';

/** The device's languages, most preferred first. None if it will not tell. */
export function deviceLanguages(): string[] {
  try {
    return getLocales().flatMap(locale => locale.languageCode ?? []);
  } catch {
    return [];
  }
}
