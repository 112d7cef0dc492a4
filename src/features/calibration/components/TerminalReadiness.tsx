import type { Machine } from '@furrowline/contracts';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeConfigurationHash } from '../../../services/terminal/configuration';
import { Banner } from '../../../shared/components/Banner';
import { useAction } from '../../../shared/hooks/useAction';
import { ConnectionBanner } from '../../../shared/machines/ConnectionBanner';
import {
  SettingsRejectedBanner,
  TerminalFaultBanner,
} from '../../../shared/machines/MachineBanners';
import {
  useConfigurationSync,
  type SyncOutcome,
} from '../../../shared/machines/useConfigurationSync';
import { useTerminalConnection } from '../../../shared/machines/useTerminalConnection';
import { useTerminalState } from '../../../shared/machines/useTerminalState';

interface TerminalReadinessProps {
  machine: Machine;
  isPositionRequired: boolean;
}

/** Connects to the terminal, writes the machine's configuration, and shows whatever prevents measuring. */
export function TerminalReadiness({
  machine,
  isPositionRequired,
}: TerminalReadinessProps): ReactElement {
  const { t } = useTranslation();
  const { terminalId } = machine;
  const { connectionState, problem, connect } =
    useTerminalConnection(terminalId);
  const syncConfiguration = useConfigurationSync();
  const [outcome, setOutcome] = useState<SyncOutcome | null>(null);
  const expectedHash = computeConfigurationHash(machine);
  const fix = useTerminalState(terminalId, ({ status }) => status?.fix);
  const isOutdated = !!useTerminalState(
    terminalId,
    ({ status }) => status && status.configurationHash !== expectedHash,
  );
  const shouldConnect = connectionState === 'disconnected' && !problem;
  const writeConfiguration = useAction(async () => {
    setOutcome(null);
    setOutcome(await syncConfiguration(machine));
  });
  const handleOutdated = useEffectEvent(writeConfiguration.run);

  useEffect(() => {
    if (shouldConnect) {
      void connect();
    }
  }, [connect, shouldConnect]);
  useEffect(() => {
    if (isOutdated) {
      void handleOutdated();
    }
  }, [isOutdated]);

  return (
    <>
      <ConnectionBanner problem={problem} />
      <TerminalFaultBanner terminalId={terminalId} />
      {isOutdated && outcome === 'rejected' && (
        <SettingsRejectedBanner onRetry={writeConfiguration.run} />
      )}
      {isOutdated && outcome === 'cancelled' && (
        <Banner
          tone="warning"
          title={t('job.blocker.sharedTerminal.title')}
          action={{
            label: t('machines.settings.send'),
            onPress: writeConfiguration.run,
          }}
        />
      )}
      {isPositionRequired && fix && fix !== 'fixed' && (
        <Banner
          tone="warning"
          title={t('job.blocker.noFix.title')}
          message={t('calibration.fixRequired')}
        />
      )}
    </>
  );
}
