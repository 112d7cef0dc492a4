import { controlSettingsSchema, type Machine } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_STEERING } from '../../../domain/steering/purePursuit';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { QueryView } from '../../../shared/components/QueryView';
import { Section } from '../../../shared/components/Section';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { FieldRow } from '../../../shared/forms/FieldRow';
import { NumberField } from '../../../shared/forms/NumberField';
import { useRecord } from '../../../shared/hooks/useRecords';
import { ConnectionBanner } from '../../../shared/machines/ConnectionBanner';
import { SettingsRejectedBanner } from '../../../shared/machines/MachineBanners';
import { ConnectionChip } from '../../../shared/machines/MachineChips';
import { useIsMachineLocked } from '../../../shared/machines/useIsMachineLocked';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { MachineFormScreen } from '../components/MachineFormScreen';
import { useControlSettingsForm } from '../hooks/useControlSettingsForm';
import { useIsSynced } from '../hooks/useIsSynced';

const SETTING_QUANTITIES = {
  steeringGain: 'scalar',
  lookAheadM: 'dimension',
  maxSpeedKmh: 'speed',
  wheelbaseM: 'dimension',
  minTurnRadiusM: 'dimension',
} as const;

export function ControlSettingsScreen({
  route,
}: ScreenProps<'ControlSettings'>): ReactElement {
  return (
    <QueryView query={useRecord('machines', route.params.machineId)}>
      {machine => <ControlSettingsEditor machine={machine} />}
    </QueryView>
  );
}

function ControlSettingsEditor({
  machine,
}: {
  machine: Machine;
}): ReactElement {
  const { t } = useTranslation();
  const { form, saveSettings, isRejected, problem } =
    useControlSettingsForm(machine);
  const isLocked = useIsMachineLocked(machine);
  const isSynced = useIsSynced(machine);
  const renderSetting = (
    name: keyof typeof SETTING_QUANTITIES,
  ): ReactElement => (
    <NumberField
      control={form.control}
      name={name}
      label={t(`machines.settings.label.${name}`)}
      hint={t(`machines.settings.hint.${name}`)}
      quantity={SETTING_QUANTITIES[name]}
      schema={controlSettingsSchema.shape[name]}
    />
  );

  return (
    <MachineFormScreen
      saveAction={saveSettings}
      isLocked={isLocked}
      footerBanner={isRejected && <SettingsRejectedBanner />}
    >
      <Column>
        <Text variant="subheading">{machine.name}</Text>
        <Row isWrapping>
          <ConnectionChip terminalId={machine.terminalId} />
          {isSynced ? (
            <Chip
              tone="success"
              icon="check"
              label={t('machines.settings.synced')}
            />
          ) : (
            <Chip
              tone="warning"
              icon="alert"
              label={t('machines.settings.unsynced')}
            />
          )}
        </Row>
      </Column>
      <ConnectionBanner problem={problem} />
      <Section title={t('machines.settings.steering')}>
        <FieldRow>
          {renderSetting('steeringGain')}
          {renderSetting('lookAheadM')}
        </FieldRow>
        <Button
          variant="link"
          icon="restore"
          label={t('machines.settings.restore')}
          onPress={() =>
            form.reset(
              { ...form.getValues(), ...DEFAULT_STEERING },
              { keepDefaultValues: true },
            )
          }
        />
      </Section>
      <Section title={t('machines.machine')}>
        <FieldRow>
          {renderSetting('wheelbaseM')}
          {renderSetting('minTurnRadiusM')}
        </FieldRow>
        {renderSetting('maxSpeedKmh')}
      </Section>
    </MachineFormScreen>
  );
}
