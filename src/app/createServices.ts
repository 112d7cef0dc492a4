import type { i18n as I18n } from 'i18next';
import { createI18n } from '../i18n/createI18n';
import type { Platform } from '../platform/Platform';
import {
  createAuthService,
  type AuthService,
} from '../services/auth/createAuthService';
import { eraseAccountDatabase } from '../services/database/openAccountDatabase';
import {
  createPreferencesStore,
  type PreferencesStore,
} from '../store/preferencesStore';
import { createSession, type Session } from './createSession';
import { openAccount } from './openAccount';

export interface AppServices {
  platform: Platform;
  preferencesStore: PreferencesStore;
  i18n: I18n;
  auth: AuthService;
  session: Session;
}

/** Call once per process, outside React: a job outlives the views that show it. */
export async function createServices(platform: Platform): Promise<AppServices> {
  const preferencesStore = createPreferencesStore(
    platform.preferences,
    platform.languageTags,
  );
  const [auth] = await Promise.all([
    createAuthService(platform),
    preferencesStore.persist.rehydrate(),
  ]);
  const i18n = createI18n(
    preferencesStore.getState().language,
    () => preferencesStore.getState().unitSystem,
  );
  preferencesStore.subscribe(({ language }) => i18n.changeLanguage(language));
  const session = createSession({
    auth,
    openAccount: accountId =>
      openAccount(accountId, { platform, auth, t: i18n.t }),
    async eraseAccount(accountId) {
      await eraseAccountDatabase({ ...platform, accountId });
      await platform.files.deleteCachedFiles();
    },
    onError: platform.crashReporter.captureError,
  });
  return { platform, preferencesStore, i18n, auth, session };
}
