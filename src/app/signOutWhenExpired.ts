import type { Unsubscribe } from '../platform/ports/common';
import type { AuthService } from '../services/auth/createAuthService';
import type {
  JobController,
  JobControllerState,
} from '../services/job/JobController';

/** True while the machine may be steering, or a track point exists only in memory. */
function isJobBusy(job: JobControllerState): boolean {
  return (
    job.state === 'running' ||
    job.isEngaging ||
    job.isDisengageUnconfirmed ||
    job.isStorageFailing
  );
}

/**
 * Returns to sign-in after the backend refuses the session. A running job defers
 * that through its faults and manual turns, during which the machine may be moving.
 */
export function signOutWhenExpired(
  auth: Pick<AuthService, 'store' | 'signOut'>,
  jobController: Pick<JobController, 'store'>,
): Unsubscribe {
  let isDeferred = false;
  const subscriptions = [
    auth.store.subscribe(checkSession),
    jobController.store.subscribe(checkSession),
  ];

  function unsubscribe(): void {
    subscriptions.forEach(cancel => cancel());
  }

  function checkSession(): void {
    if (!auth.store.getState().isSessionExpired) {
      return;
    }
    const job = jobController.store.getState();
    const isPauseUnrequested =
      !!job.pauseCause && job.pauseCause !== 'operator';
    isDeferred = isJobBusy(job) || (isDeferred && isPauseUnrequested);
    if (!isDeferred) {
      unsubscribe();
      void auth.signOut();
    }
  }

  checkSession();
  return unsubscribe;
}
