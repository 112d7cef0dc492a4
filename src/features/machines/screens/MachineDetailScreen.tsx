import type { Machine } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { QueryView } from '../../../shared/components/QueryView';
import { ScrollScreen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { useServices } from '../../../shared/context/services';
import { useRecord } from '../../../shared/hooks/useRecords';
import { ConnectionBanner } from '../../../shared/machines/ConnectionBanner';
import {
  MachineLockedBanner,
  TerminalFaultBanner,
} from '../../../shared/machines/MachineBanners';
import { useIsMachineLocked } from '../../../shared/machines/useIsMachineLocked';
import { useTerminalConnection } from '../../../shared/machines/useTerminalConnection';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useOpenTab } from '../../../shared/navigation/useOpenTab';
import { MachineCard } from '../components/MachineCard';
import { MachineJobsRow } from '../components/MachineJobsRow';
import { WorkPresetList } from '../components/WorkPresetList';
import { useDeleteMachine } from '../hooks/useDeleteMachine';
import { useIsSynced } from '../hooks/useIsSynced';
import { useFormatter } from '../../../shared/hooks/useFormatter';

export function MachineDetailScreen({
  route,
}: ScreenProps<'MachineDetail'>): ReactElement {
  return (
    <QueryView query={useRecord('machines', route.params.machineId)}>
      {machine => <MachineDetail machine={machine} />}
    </QueryView>
  );
}

function MachineDetail({ machine }: { machine: Machine }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const { formatDate } = useFormatter();
  const { terminal } = useServices();
  const { connectionState, problem, connect } = useTerminalConnection(
    machine.terminalId,
  );
  const isLocked = useIsMachineLocked(machine);
  const isSynced = useIsSynced(machine);
  const deleteMachine = useDeleteMachine(machine);
  const params = { machineId: machine.id };

  return (
    <ScrollScreen
      footer={
        machine.calibrated ? (
          <Button
            icon="steering"
            label={t('machines.drive')}
            onPress={() => openTab('Drive', params)}
          />
        ) : (
          <Button
            icon="target"
            label={t('machines.calibrate')}
            onPress={() => navigate('Calibration', params)}
          />
        )
      }
    >
      <MachineCard machine={machine}>
        {connectionState === 'disconnected' ? (
          <Button
            variant="secondary"
            icon="bluetooth"
            label={t('machines.connect')}
            onPress={connect}
          />
        ) : (
          <Button
            variant="secondary"
            icon="bluetooth-off"
            label={t('machines.disconnect')}
            isDisabled={isLocked}
            onPress={terminal.disconnect}
          />
        )}
      </MachineCard>
      <ConnectionBanner problem={problem} />
      <TerminalFaultBanner terminalId={machine.terminalId} />
      {isLocked && <MachineLockedBanner />}
      <Section title={t('machines.setup')}>
        <ListRow
          icon="tune-vertical"
          title={t('machines.settings.title')}
          detail={t(
            isSynced
              ? 'machines.settings.synced'
              : 'machines.settings.unsynced',
          )}
          onPress={() => navigate('ControlSettings', params)}
        />
        <ListRow
          icon="target"
          title={t('calibration.title')}
          detail={
            machine.calibrated && machine.calibration
              ? formatDate(machine.calibration.performedAt)
              : t('machines.calibrationRequired')
          }
          onPress={() => navigate('Calibration', params)}
        />
        <ListRow
          icon="pencil-outline"
          title={t('machines.edit')}
          detail={t('machines.editDetail')}
          onPress={() => navigate('MachineEditor', params)}
        />
      </Section>
      <WorkPresetList machine={machine} />
      <Section title={t('common.tabs.History')}>
        <MachineJobsRow machineId={machine.id} />
      </Section>
      <Button
        variant="destructive"
        icon="delete-outline"
        label={t('machines.delete.action')}
        isDisabled={isLocked}
        onPress={deleteMachine.run}
      />
    </ScrollScreen>
  );
}
