import { jobSchema, type Job } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isUnfinished } from '../../../domain/job/jobStatus';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';
import { useRecordForm } from '../../../shared/forms/useRecordForm';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useUnsavedChangesGuard } from '../../../shared/hooks/useUnsavedChangesGuard';

const annotationSchema = jobSchema.pick({ workType: true, note: true });

export type JobAnnotation = Pick<Job, 'workType' | 'note'>;

interface JobActions {
  control: Control<JobAnnotation>;
  hasChanges: boolean;
  saveAnnotation: Action;
  /** Null while the job is being driven, or is unfinished on another device. */
  deleteJob: Action | null;
}

export function useJobActions(job: Job): JobActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, deviceId, jobController } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const { formatDate } = useFormatter();
  const { workType, note } = job;
  const { control, formState, handleSubmit, reset } = useRecordForm(
    annotationSchema,
    { workType, note },
  );
  const { isDirty, dirtyFields } = formState;
  const disableGuard = useUnsavedChangesGuard(isDirty);

  const saveAnnotation = useAction(() =>
    handleSubmit(
      async values => {
        await database.jobs.update(job.id, {
          ...(dirtyFields.note && { note: values.note }),
          ...(dirtyFields.workType && { workType: values.workType }),
        });
        reset(values);
        Keyboard.dismiss();
        showToast(t('common.saved'));
      },
      // The error under the note can lie below the panel's edge.
      errors =>
        errors.note?.message && showToast(errors.note.message, 'danger'),
    )(),
  );

  const deleteJob = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('history.delete.title'),
      message: t('history.delete.message', {
        field: job.fieldName,
        date: formatDate(job.startedAt),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (jobController.store.getState().job?.id === job.id) {
      jobController.closeJob();
    }
    await database.jobs.delete(job.id);
    disableGuard();
    navigation.goBack();
  });

  const canDelete =
    !isUnfinished(job.state) ||
    (job.deviceId === deviceId && job.state !== 'running');
  return {
    control,
    hasChanges: isDirty,
    saveAnnotation,
    deleteJob: canDelete ? deleteJob : null,
  };
}
