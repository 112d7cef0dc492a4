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

export type PreferencesStore = StoreApi<Preferences> & {
  persist: { rehydrate(): Promise<void> | void };
};

/** Returns a store that saves each change. `persist.rehydrate` loads the saved preferences. */
export function createPreferencesStore(
  storage: KeyValueStorage,
  deviceLanguageTags: readonly string[],
): PreferencesStore {
  return createStore(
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
}
