import type { Machine } from '@furrowline/contracts';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../shared/components/ListRow';
import { QueryView } from '../../../shared/components/QueryView';
import { useRecord } from '../../../shared/hooks/useRecords';
import { useIsMachineLocked } from '../../../shared/machines/useIsMachineLocked';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { MachineFormScreen } from '../components/MachineFormScreen';
import { MachineFields } from '../components/MachineFields';
import { TerminalPairing } from '../components/TerminalPairing';
import { useMachineForm } from '../hooks/useMachineForm';
import { useReleaseTerminal } from '../hooks/useReleaseTerminal';

export function MachineEditorScreen({
  route,
  navigation,
}: ScreenProps<'MachineEditor'>): ReactElement {
  const { t } = useTranslation();
  const machineId = route.params?.machineId;
  const query = useRecord('machines', machineId);
  const releaseTerminal = useReleaseTerminal();
  useEffect(() => releaseTerminal, [releaseTerminal]);
  useLayoutEffect(() => {
    if (machineId) {
      navigation.setOptions({ title: t('machines.edit') });
    }
  }, [machineId, navigation, t]);

  return machineId ? (
    <QueryView query={query}>
      {machine => <MachineEditor machine={machine} />}
    </QueryView>
  ) : (
    <MachineEditor machine={null} />
  );
}

function MachineEditor({ machine }: { machine: Machine | null }): ReactElement {
  const { t } = useTranslation();
  const { form, saveMachine } = useMachineForm(machine);
  const terminalId = useWatch({ control: form.control, name: 'terminalId' });
  const [isPairing, setIsPairing] = useState(!machine);
  const isLocked = useIsMachineLocked(machine);

  if (isPairing) {
    return (
      <TerminalPairing
        onCancel={terminalId ? () => setIsPairing(false) : undefined}
        onConfirm={pairedId => {
          form.setValue('terminalId', pairedId, { shouldDirty: true });
          setIsPairing(false);
        }}
      />
    );
  }
  return (
    <MachineFormScreen saveAction={saveMachine} isLocked={isLocked}>
      <ListRow
        icon="bluetooth"
        title={terminalId}
        detail={t('machines.changeTerminal')}
        onPress={() => setIsPairing(true)}
      />
      <MachineFields control={form.control} />
    </MachineFormScreen>
  );
}
