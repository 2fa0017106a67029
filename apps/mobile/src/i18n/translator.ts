import { createInstance, type TFunction } from 'i18next';
import { deviceLanguages } from '@/device/locale';
import { LANGUAGES, resources, type Language } from './resources';

export function resolveLanguage(choice: Language | 'system'): Language {
  if (choice !== 'system') return choice;
  return (
    deviceLanguages().find((code): code is Language =>
      LANGUAGES.some(language => language === code),
    ) ?? 'en'
  );
}

export function translatorFor(lng: Language): TFunction {
  const i18n = createInstance();
  // React shows text as text; escaping here would garble names.
  void i18n.init({ lng, resources, initAsync: false, interpolation: { escapeValue: false } });
  const translate = i18n.t as (key: string, options?: object) => string;
  // Looking a text up again is a good part of a tap's time on a slow phone.
  const plainTexts: Record<string, string> = {};
  return ((key: string, options?: object) =>
    options ? translate(key, options) : (plainTexts[key] ??= translate(key))) as TFunction;
}
