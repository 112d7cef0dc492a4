import type { Job } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Stack';
import { useMachines } from '../../../shared/hooks/useRecords';
import { JOB_STATE_CHIPS } from '../../../shared/jobs/jobStateChips';

/** The state, machine and work type of `job`. */
export function JobChips({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const isMachineDeleted = useMachines().data?.every(
    ({ id }) => id !== job.machineId,
  );
  return (
    <Row isWrapping gap="xs">
      <Chip
        {...JOB_STATE_CHIPS[job.state]}
        label={t(`job.state.${job.state}`)}
      />
      <Chip icon="tractor" label={job.machineName} />
      {isMachineDeleted && (
        <Chip icon="delete-outline" label={t('history.deletedMachine')} />
      )}
      {job.workType && (
        <Chip tone="info" label={t(`machines.workType.${job.workType}`)} />
      )}
    </Row>
  );
}
