import { getLocales } from 'expo-localization';

/** The device's languages, most preferred first. */
export function deviceLanguages(): string[] {
  return getLocales().flatMap(locale => locale.languageCode ?? []);
}
