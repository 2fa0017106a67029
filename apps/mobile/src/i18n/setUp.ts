import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLanguages } from '@/device/locale';
import { isLanguage, LANGUAGES } from './languages';

/** `choice` is a language; anything else follows the device. */
export function applyLanguage(choice: string) {
  const lng = [choice, ...deviceLanguages()].find(isLanguage) ?? 'en';
  if (lng === i18next.language) return;
  if (typeof document !== 'undefined') document.documentElement.lang = lng;
  if (i18next.isInitialized) return void i18next.changeLanguage(lng);
  void i18next.use(initReactI18next).init({
    lng,
    resources: LANGUAGES,
    initAsync: false,
    // Saying so spares a guess at each key's form in every look-up.
    keySeparator: '.',
    nsSeparator: false,
    // React shows text as text; escaping here would garble names.
    interpolation: { escapeValue: false },
  });
}
