import { createInstance } from 'i18next';
import { LANGUAGES } from '../languages';
import { createWords } from '../words';

export function wordsIn(lng) {
  const i18n = createInstance();
  i18n.init({ lng, resources: LANGUAGES, initAsync: false, interpolation: { escapeValue: false } });
  return createWords(i18n.t, lng);
}
