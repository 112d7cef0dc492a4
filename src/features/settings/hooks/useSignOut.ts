import { useTranslation } from 'react-i18next';
import { useAuth } from '../../../shared/account/auth';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';
import { useAction, type Action } from '../../../shared/hooks/useAction';

/** Signs out after a confirmation that names a running job and unsent changes. */
export function useSignOut(): Action {
  const { t } = useTranslation();
  const auth = useAuth();
  const { jobController, sync } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  return useAction(async () => {
    const job = jobController.store.getState();
    if (job.isStorageFailing) {
      showToast(t('settings.signOut.unsavedTrack'), 'danger');
      return;
    }
    const { unsentCount } = sync.store.getState();
    const paragraphs = [
      job.state === 'running' && t('settings.signOut.runningJob'),
      unsentCount > 0 && t('settings.signOut.unsent', { count: unsentCount }),
      t('settings.signOut.message'),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) {
      await auth.signOut();
    }
  });
}
