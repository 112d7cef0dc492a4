import { useTranslation } from 'react-i18next';
import { PlanningError } from '../../../domain/planner';
import { useFeedback } from '../../../shared/context/feedback';
import { usePlatform } from '../../../shared/context/platform';
import { useServices } from '../../../shared/context/services';

interface JobLoader {
  continueJob: (jobId: string) => Promise<void>;
  replanRoute: () => Promise<void>;
}

/** Wraps the controller's loading methods, and shows why one fails. */
export function useJobLoader(): JobLoader {
  const { t } = useTranslation();
  const { jobController } = useServices();
  const { crashReporter } = usePlatform();
  const { showToast } = useFeedback();

  function reportError(error: unknown): void {
    if (error instanceof PlanningError) {
      showToast(t(`planner.error.${error.code}`), 'danger');
    } else {
      crashReporter.captureError(error);
      showToast(t('drive.selection.openFailed'), 'danger');
    }
  }

  return {
    continueJob: jobId => jobController.continueJob(jobId).catch(reportError),
    replanRoute: () => jobController.replanRoute().catch(reportError),
  };
}
