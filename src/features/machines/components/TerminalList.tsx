import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { useServices } from '../../../shared/context/services';
import { useMachines } from '../../../shared/hooks/useRecords';
import { ConnectionBanner } from '../../../shared/machines/ConnectionBanner';
import { useTerminalScan } from '../hooks/useTerminalScan';
import { PairingStatusCard } from './PairingStatusCard';

const SIGNAL_LEVELS = [
  { minRssiDbm: -60, name: 'strong', icon: 'signal-cellular-3' },
  { minRssiDbm: -80, name: 'medium', icon: 'signal-cellular-2' },
  { minRssiDbm: -Infinity, name: 'weak', icon: 'signal-cellular-1' },
] as const;

export function TerminalList({
  onSelect,
}: {
  onSelect: (terminalId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { advertisements, problem, restartScan } = useTerminalScan();
  const { data: machines = [] } = useMachines();
  const connectedId = useStore(
    useServices().terminal.store,
    ({ status }) => status?.terminalId,
  );

  if (problem) {
    return (
      <>
        <ConnectionBanner problem={problem} />
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={restartScan}
        />
      </>
    );
  }

  // A connected terminal does not advertise.
  const rssiById = new Map<string, number>(
    connectedId ? [[connectedId, 0]] : [],
  );
  advertisements.forEach(({ terminalId, rssiDbm }) =>
    rssiById.set(terminalId, rssiDbm),
  );

  function renderRow([terminalId, rssiDbm]: [string, number]): ReactElement {
    const level = SIGNAL_LEVELS.find(
      ({ minRssiDbm }) => rssiDbm >= minRssiDbm,
    )!;
    const isConnected = terminalId === connectedId;
    const machineNames = machines
      .filter(machine => machine.terminalId === terminalId)
      .map(machine => machine.name);
    return (
      <ListRow
        key={terminalId}
        icon={isConnected ? 'bluetooth-connect' : level.icon}
        title={terminalId}
        detail={[
          isConnected
            ? t('terminal.connection.connected')
            : t(`machines.pairing.signal.${level.name}`),
          ...machineNames,
        ].join(' · ')}
        onPress={() => onSelect(terminalId)}
      />
    );
  }

  return (
    <>
      <PairingStatusCard
        title={t('machines.pairing.searching')}
        message={t('machines.pairing.searchingHint')}
      />
      {rssiById.size > 0 && (
        <Section title={t('machines.pairing.nearby')}>
          {[...rssiById].map(renderRow)}
        </Section>
      )}
    </>
  );
}
