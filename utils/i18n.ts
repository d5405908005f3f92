// Hermes has no Intl.PluralRules, without which i18next applies English plurals to every language.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../domain/entities';
import en from '../locales/en/translation.json';
import es from '../locales/es/translation.json';
import ja from '../locales/ja/translation.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React Native shows strings as text, never as markup.
    interpolation: { escapeValue: false },
    resources: { en: { translation: en }, es: { translation: es }, ja: { translation: ja } },
  });
  return i18n;
}
