import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';

/** Returns a check that the field or path `recordId` is not under a running job. It tells the user when it is. */
export function useRunningJobGuard(recordId: string): () => boolean {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { jobController } = useServices();
  return () => {
    const { state, job } = jobController.store.getState();
    const isInUse =
      state === 'running' && [job?.fieldId, job?.pathId].includes(recordId);
    if (isInUse) {
      showToast(t('fields.detail.jobRunning'), 'danger');
    }
    return !isInUse;
  };
}
