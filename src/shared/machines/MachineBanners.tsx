import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { useTerminalState } from './useTerminalState';

export function MachineLockedBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="info"
      icon="lock-outline"
      title={t('machines.locked.title')}
      message={t('machines.locked.message')}
    />
  );
}

export function SettingsRejectedBanner({
  onRetry,
}: {
  onRetry?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      title={t('job.blocker.settingsRejected.title')}
      message={t('job.blocker.settingsRejected.remedy')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Renders nothing unless the terminal reports a fault. */
export function TerminalFaultBanner({
  terminalId,
}: {
  terminalId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const fault = useTerminalState(terminalId, ({ status }) => status?.fault);
  return fault ? (
    <Banner tone="danger" title={t(`terminal.fault.${fault}`)} />
  ) : null;
}
