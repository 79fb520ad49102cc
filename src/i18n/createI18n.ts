import { createInstance, type i18n as I18n } from 'i18next';

import { en, type Translations } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

/** No string uses i18next's `count`, because Hermes has no Intl.PluralRules. */
export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: false,
    initAsync: false,
    resources: { en: { translation: en }, ko: { translation: ko } },
    interpolation: { escapeValue: false },
  });
  return i18n;
}
