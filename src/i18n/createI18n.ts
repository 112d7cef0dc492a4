import { createInstance, type i18n } from 'i18next';
import type { UnitPreferences } from '../domain/units/units';
import type { Language } from './languages';
import { en } from './locales/en';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { formatStatedDistance, STATED_DISTANCES } from './statedDistances';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(
  language: Language,
  getUnitSystem: () => UnitPreferences['unitSystem'] = () => 'metric',
): i18n {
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
    interpolation: { escapeValue: false, defaultVariables: STATED_DISTANCES },
  });
  instance.services.formatter!.add('distance', distanceM =>
    formatStatedDistance(distanceM, getUnitSystem()),
  );
  return instance;
}
