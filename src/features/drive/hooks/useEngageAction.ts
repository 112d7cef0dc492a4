import { useTranslation } from 'react-i18next';
import { isAccuracyNoticeRequired } from '../../../domain/boundary/accuracy';
import type { JobBlocker } from '../../../domain/job/blockers';
import type { EngageOptions } from '../../../services/job/JobController';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';
import { useBoundaryAccuracyNotice } from '../../../shared/fields/useBoundaryAccuracyNotice';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useFields } from '../../../shared/hooks/useRecords';
import { useBlockerRemedies } from './useBlockerRemedies';

/**
 * The action of Start and Resume, which explains a refusal and offers its remedy.
 * Without a job it prompts to calibrate `machineId`.
 */
export function useEngageAction(machineId: string | undefined): Action {
  const { t } = useTranslation();
  const { jobController } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const confirmBoundaryAccuracy = useBoundaryAccuracyNotice();
  const remedies = useBlockerRemedies(machineId);
  const fields = useFields().data;

  function confirmRemedy(
    blocker: JobBlocker,
    confirmLabel: string,
  ): Promise<boolean> {
    return requestConfirmation({
      title: t(`job.blocker.${blocker}.title`),
      message: t(`job.blocker.${blocker}.remedy`),
      confirmLabel,
    });
  }

  async function explainBlocker(blocker: JobBlocker): Promise<void> {
    const remedy = remedies[blocker];
    if (blocker === 'sharedTerminal') {
      if (await confirmRemedy(blocker, t('drive.remedy.overwriteSettings'))) {
        await engageSteering({ overwriteTerminalSettings: true });
      }
    } else if (!remedy) {
      showToast(t(`job.blocker.${blocker}.title`), 'danger');
    } else if (await confirmRemedy(blocker, remedy.label)) {
      remedy.onPress();
    }
  }

  async function engageSteering(options?: EngageOptions): Promise<void> {
    const blocker = await jobController.start(options);
    if (blocker) {
      await explainBlocker(blocker);
    }
  }

  return useAction(async () => {
    const { job, blocker } = jobController.store.getState();
    const field = fields?.find(({ id }) => id === job?.fieldId);
    if (!job || blocker === 'notCalibrated') {
      await explainBlocker('notCalibrated');
    } else if (field && isAccuracyNoticeRequired(field, job.snapshot.path)) {
      // Accepting the notice is not a request to steer: that takes another tap.
      await confirmBoundaryAccuracy(field, job.snapshot.path);
    } else {
      await engageSteering();
    }
  });
}
