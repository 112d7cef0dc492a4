import type { Job } from '@furrowline/contracts';
import { useTranslation } from 'react-i18next';
import { isUnfinished } from '../../../domain/job/jobStatus';
import type { ButtonProps } from '../../../shared/components/Button';
import { useServices } from '../../../shared/context/services';
import { useJobContinuation } from '../../../shared/jobs/jobContinuation';
import { useOpenTab } from '../../../shared/navigation/useOpenTab';

/** Returns the button that opens `job` on Drive, or null when it can be neither resumed nor continued. */
export function useContinueAction(job: Job): ButtonProps | null {
  const { t } = useTranslation();
  const { deviceId } = useServices();
  const openTab = useOpenTab();
  const { canContinue } = useJobContinuation(job);
  const isResumable = job.deviceId === deviceId && isUnfinished(job.state);
  if (job.state === 'completed' || !(isResumable || canContinue)) {
    return null;
  }
  return {
    icon: 'steering',
    label: t(isResumable ? 'history.resumeJob' : 'history.continueJob'),
    onPress: () => openTab('Drive', { jobId: job.id }),
  };
}
