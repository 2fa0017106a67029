import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLanguages } from '@/device/locale';
import { LANGUAGES, resources, type Language } from './resources';

const i18n = createInstance().use(initReactI18next);

function resolve(choice: Language | 'system'): string {
  if (choice !== 'system') return choice;
  return deviceLanguages().find(code => LANGUAGES.some(language => language === code)) ?? 'en';
}

export function applyLanguage(choice: Language | 'system') {
  const lng = resolve(choice);
  // React shows text as text; escaping here would garble names.
  if (!i18n.isInitialized)
    void i18n.init({ lng, resources, initAsync: false, interpolation: { escapeValue: false } });
  else if (lng !== i18n.language) void i18n.changeLanguage(lng);
  if (typeof document !== 'undefined') document.documentElement.lang = lng;
}
