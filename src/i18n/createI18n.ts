import { createInstance, type i18n } from 'i18next';
import type { Language } from './languages';
import { en } from './locales/en';
import { ja } from './locales/ja';
import { ko } from './locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: en },
      ja: { translation: ja },
      ko: { translation: ko },
    },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
