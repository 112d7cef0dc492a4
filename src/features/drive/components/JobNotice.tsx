import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { JobBlocker } from '../../../domain/job/blockers';
import type { PauseCause } from '../../../domain/job/jobStatus';
import { Banner } from '../../../shared/components/Banner';
import { useServices } from '../../../shared/context/services';
import { ConnectionBanner } from '../../../shared/machines/ConnectionBanner';
import { useBlockerRemedies } from '../hooks/useBlockerRemedies';
import { useDriveState } from '../hooks/useDriveState';

/** The blockers that the text of each pause cause already explains. */
const EXPLAINED_BLOCKERS: Partial<Record<PauseCause, JobBlocker[]>> = {
  endOfPass: ['tooFarFromRoute', 'notAligned'],
  offRoute: ['tooFarFromRoute', 'notAligned'],
  manualOverride: ['tooFarFromRoute', 'notAligned'],
  linkLost: ['terminalDisconnected'],
  fixLost: ['noFix'],
  terminalFault: ['terminalFault'],
  overspeed: ['tooFast'],
  batteryCritical: ['batteryCritical'],
  storageFailed: ['storageFailed'],
};

/** What stands between the operator and steering, with its remedy. */
export function JobNotice(): ReactElement | null {
  const { t } = useTranslation();
  const blocker = useDriveState(state => state.blocker);
  const pauseCause = useDriveState(state => state.pauseCause);
  const remedies = useBlockerRemedies(
    useDriveState(({ job }) => job?.machineId),
  );
  const connectionError = useStore(
    useServices().terminal.store,
    state => state.connectionError,
  );
  const fault = useDriveState(state => state.status?.fault);
  if (fault && blocker === 'terminalFault' && pauseCause !== blocker) {
    return (
      <Banner
        tone="danger"
        title={t('job.blocker.terminalFault.title')}
        message={t(`terminal.fault.${fault}`)}
      />
    );
  }
  if (blocker === 'bluetoothDenied') {
    return <ConnectionBanner problem={blocker} />;
  }
  if (
    blocker === 'terminalDisconnected' &&
    connectionError &&
    connectionError !== 'unreachable'
  ) {
    return <ConnectionBanner problem={connectionError} />;
  }
  if (
    blocker &&
    !(pauseCause && EXPLAINED_BLOCKERS[pauseCause]?.includes(blocker))
  ) {
    return (
      <Banner
        tone={remedies[blocker] ? 'warning' : 'info'}
        title={t(`job.blocker.${blocker}.title`)}
        message={t(`job.blocker.${blocker}.remedy`)}
        action={remedies[blocker]}
        testID="job-notice"
      />
    );
  }
  return pauseCause === 'endOfPass' ? (
    <Banner
      tone="info"
      icon="steering"
      title={t('job.cause.endOfPass.title')}
      message={t('job.cause.endOfPass.remedy')}
      testID="job-notice"
    />
  ) : null;
}
