import { useTranslation } from 'react-i18next';
import { useAuth } from '../../../shared/account/auth';
import { useFeedback } from '../../../shared/context/feedback';
import { useAction, type Action } from '../../../shared/hooks/useAction';

/** Signs out after a confirmation that names a running job and unsent changes. */
export function useSignOut(): Action {
  const { t } = useTranslation();
  const auth = useAuth();
  const { requestConfirmation } = useFeedback();
  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) {
      await auth.signOut();
    }
  });
}
