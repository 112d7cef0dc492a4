import type { Job } from '@furrowline/contracts';
import { useTranslation } from 'react-i18next';
import { isUnfinished } from '../../../domain/job/jobStatus';
import type { ButtonProps } from '../../../shared/components/Button';
import { useServices } from '../../../shared/context/services';
import { useRecord } from '../../../shared/hooks/useRecords';
import { useOpenTab } from '../../../shared/navigation/useOpenTab';

/** Returns the button that opens `job` on Drive, or null when it is complete or its machine or field is deleted. */
export function useContinueAction(job: Job): ButtonProps | null {
  const { t } = useTranslation();
  const { deviceId } = useServices();
  const openTab = useOpenTab();
  const machine = useRecord('machines', job.machineId).data;
  const field = useRecord('fields', job.fieldId).data;
  if (job.state === 'completed' || !machine || !field) {
    return null;
  }
  const isResumable = job.deviceId === deviceId && isUnfinished(job.state);
  return {
    icon: 'steering',
    label: t(isResumable ? 'history.resumeJob' : 'history.continueJob'),
    onPress: () => openTab('Drive', { jobId: job.id }),
  };
}
