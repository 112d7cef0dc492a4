import { useStore } from 'zustand';
import type {
  Preferences,
  PreferencesStore,
} from '../../store/preferencesStore';
import { createRequiredContext } from './createRequiredContext';

export const [PreferencesProvider, usePreferencesStore] =
  createRequiredContext<PreferencesStore>('PreferencesProvider');

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): Preferences[Key] {
  return useStore(usePreferencesStore(), preferences => preferences[key]);
}
