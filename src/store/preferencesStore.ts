import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UnitPreferences } from '../domain/units/units';
import { selectLanguage, type Language } from '../i18n/languages';
import type { KeyValueStorage } from '../platform/ports/common';

export const THEME_NAMES = ['dark', 'daylight'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export interface Preferences extends UnitPreferences {
  language: Language;
  theme: ThemeName;
}

export type PreferencesStore = StoreApi<Preferences>;

/** Loads the device's preferences into a store that saves each change. */
export async function loadPreferencesStore(
  storage: KeyValueStorage,
  deviceLanguageTags: readonly string[],
): Promise<PreferencesStore> {
  const store = createStore(
    persist(
      (): Preferences => ({
        language: selectLanguage(deviceLanguageTags),
        theme: 'dark',
        unitSystem: 'metric',
        areaUnit: 'hectare',
      }),
      {
        name: 'preferences',
        version: 1,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
  await store.persist.rehydrate();
  return store;
}
