import type { Job } from '@furrowline/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountDatabase } from '../../../services/database/AccountDatabase';
import { ListRow } from '../../../shared/components/ListRow';
import { useServices } from '../../../shared/context/services';
import { OptionDialog } from '../../../shared/forms/OptionDialog';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useDatabaseQuery } from '../../../shared/hooks/useRecords';
import { findContinuingJob } from '../../../shared/jobs/jobContinuation';
import { useJobLoader } from '../hooks/useJobLoader';

/** Omits another device's job once it is continued, because only that device can end it. */
async function listOfferedJobs(
  database: AccountDatabase,
  deviceId: string,
): Promise<Job[]> {
  const jobs: Job[] = [];
  for (const job of await database.jobs.listUnfinished()) {
    if (
      job.deviceId === deviceId ||
      !(await findContinuingJob(database, job))
    ) {
      jobs.push(job);
    }
  }
  return jobs;
}

/** Offers the unfinished jobs of every device. Opening one does not steer. */
export function UnfinishedJobs(): ReactElement | null {
  const { t } = useTranslation();
  const { deviceId } = useServices();
  const { formatDateTime, formatQuantity } = useFormatter();
  const { continueJob } = useJobLoader();
  const [isOpen, setIsOpen] = useState(false);
  const jobs =
    useDatabaseQuery(['jobs', 'unfinished'], database =>
      listOfferedJobs(database, deviceId),
    ).data ?? [];
  if (jobs.length === 0) {
    return null;
  }
  const options = jobs.map(job => ({
    value: job.id,
    label: `${job.fieldName} · ${job.machineName}`,
    detail: [
      formatDateTime(job.startedAt),
      formatQuantity('area', job.areaHa),
      job.deviceId === deviceId
        ? t(`job.state.${job.state}`)
        : t('drive.unfinished.otherDevice'),
    ].join(' · '),
  }));
  const title = t('drive.unfinished.title', { jobCount: jobs.length });
  return (
    <>
      <ListRow
        isHighlighted
        icon="backup-restore"
        title={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={title}
          options={options}
          onSelect={continueJob}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
