import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnfinished } from '../../../domain/job/jobStatus';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';
import { useAction } from '../../../shared/hooks/useAction';
import type {
  ScreenProps,
  TabParamList,
} from '../../../shared/navigation/routes';
import { useJobLoader } from './useJobLoader';
import type { JobChoice } from './useJobSelection';

type DriveParams = NonNullable<TabParamList['Drive']>;

interface JobChoiceState {
  choice: JobChoice;
  setChoice: (choice: JobChoice) => void;
  /** The route's params are still being applied. */
  isPending: boolean;
}

/** Holds the user's choice, and applies the params with which another screen opens Drive. */
export function useJobChoice({
  route,
  navigation,
}: ScreenProps<'Drive'>): JobChoiceState {
  const { t } = useTranslation();
  const { database, jobController } = useServices();
  const { showToast } = useFeedback();
  const { continueJob } = useJobLoader();
  const [choice, setChoice] = useState<JobChoice>({});
  const { machineId, pathId, jobId } = route.params ?? {};
  const hasParams = !!(machineId || pathId || jobId);

  const application = useAction(async (params: DriveParams) => {
    const { job, state } = jobController.store.getState();
    const isOpen =
      job !== null &&
      isUnfinished(state) &&
      (params.jobId ?? job.id) === job.id &&
      (params.pathId ?? job.pathId) === job.pathId &&
      (params.machineId ?? job.machineId) === job.machineId;
    if (isOpen) {
      return;
    }
    if (state === 'running') {
      showToast(t('drive.selection.pauseFirst'), 'warning');
    } else if (params.jobId) {
      await continueJob(params.jobId);
    } else {
      const path = params.pathId
        ? await database.paths.get(params.pathId)
        : null;
      jobController.closeJob();
      setChoice({
        machineId: params.machineId,
        fieldId: path?.fieldId ?? choice.fieldId,
        pathId: path?.id ?? choice.pathId,
      });
    }
  });

  const consumeParams = useEffectEvent(() => {
    void application.run({ machineId, pathId, jobId });
    navigation.replaceParams({});
  });
  useEffect(() => {
    if (hasParams) {
      consumeParams();
    }
  }, [hasParams]);

  return { choice, setChoice, isPending: hasParams || application.isPending };
}
