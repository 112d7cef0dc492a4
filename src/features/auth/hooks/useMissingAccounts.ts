import { useEffect } from 'react';
import type { OrphanedAccount } from '../../../services/auth/sessionStorage';
import { useAuth, useAuthState } from '../../../shared/account/auth';
import { usePlatform } from '../../../shared/context/platform';

/** Returns the orphaned accounts that the backend lacks, and asks it on mount, reconnect and foreground. */
export function useMissingAccounts(): OrphanedAccount[] {
  const auth = useAuth();
  const { appLifecycle, connectivity, crashReporter } = usePlatform();
  useEffect(() => {
    function refreshStatuses(isActive: boolean): void {
      if (isActive) {
        for (const { id } of auth.store.getState().orphanedAccounts) {
          auth.refreshOrphanStatus(id).catch(crashReporter.captureError);
        }
      }
    }
    const subscriptions = [
      connectivity.subscribe(refreshStatuses),
      appLifecycle.subscribe(refreshStatuses),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [appLifecycle, auth, connectivity, crashReporter]);
  return useAuthState().orphanedAccounts.filter(
    ({ status }) => status !== 'active',
  );
}
