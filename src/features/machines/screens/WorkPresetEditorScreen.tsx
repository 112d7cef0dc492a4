import {
  workPresetSchema,
  workTypeSchema,
  type Machine,
} from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { computeSpacingM } from '../../../domain/planner';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { QueryView } from '../../../shared/components/QueryView';
import { Section } from '../../../shared/components/Section';
import { Row } from '../../../shared/components/Stack';
import { Statistic } from '../../../shared/components/Statistic';
import { FieldRow } from '../../../shared/forms/FieldRow';
import { NumberField } from '../../../shared/forms/NumberField';
import { SegmentedControl } from '../../../shared/forms/SegmentedControl';
import { SwitchField } from '../../../shared/forms/SwitchRow';
import { TextField } from '../../../shared/forms/TextField';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useRecord } from '../../../shared/hooks/useRecords';
import { useIsMachineLocked } from '../../../shared/machines/useIsMachineLocked';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { MachineFormScreen } from '../components/MachineFormScreen';
import { useWorkPresetForm } from '../hooks/useWorkPresetForm';

export function WorkPresetEditorScreen({
  route,
}: ScreenProps<'WorkPresetEditor'>): ReactElement {
  const { machineId, presetId } = route.params;
  return (
    <QueryView query={useRecord('machines', machineId)}>
      {machine => <WorkPresetEditor machine={machine} presetId={presetId} />}
    </QueryView>
  );
}

function WorkPresetEditor({
  machine,
  presetId,
}: {
  machine: Machine;
  presetId: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { form, selectWorkType, savePreset, deletePreset } = useWorkPresetForm(
    machine,
    presetId,
  );
  const { control } = form;
  const isLocked = useIsMachineLocked(machine) && !!presetId;
  const [workType, implementWidthM, overlapM] = useWatch({
    control,
    name: ['workType', 'implementWidthM', 'overlapM'],
  });
  const spacingM = computeSpacingM({ implementWidthM, overlapM });
  const renderDimension = (
    name: 'implementWidthM' | 'overlapM' | 'rearOverhangM',
    hint?: string,
  ): ReactElement => (
    <NumberField
      control={control}
      name={name}
      label={t(`machines.dimension.${name}`)}
      hint={hint}
      quantity="dimension"
      schema={workPresetSchema.shape[name]}
    />
  );

  return (
    <MachineFormScreen saveAction={savePreset} isLocked={isLocked}>
      <SegmentedControl
        label={t('machines.preset.workType')}
        value={workType}
        options={workTypeSchema.options.map(value => ({
          value,
          label: t(`machines.workType.${value}`),
        }))}
        onChange={selectWorkType}
      />
      <TextField control={control} name="name" label={t('common.name')} />
      <Section title={t('machines.preset.implement')}>
        <FieldRow>
          {renderDimension('implementWidthM')}
          {renderDimension('overlapM')}
        </FieldRow>
        <Card isHighlighted>
          <Row>
            <Statistic
              testID="pass-spacing"
              label={t('machines.preset.spacing')}
              value={formatQuantity(
                'dimension',
                spacingM > 0 ? spacingM : null,
              )}
            />
          </Row>
        </Card>
      </Section>
      <Section title={t('machines.preset.turns')}>
        {renderDimension(
          'rearOverhangM',
          t('machines.preset.rearOverhangHint'),
        )}
        <SwitchField
          control={control}
          name="allowReverse"
          label={t('machines.preset.allowReverse')}
          hint={t('machines.preset.allowReverseHint')}
        />
      </Section>
      {!!presetId && (
        <Button
          variant="destructive"
          icon="delete-outline"
          label={t('machines.preset.delete')}
          isDisabled={isLocked}
          onPress={deletePreset.run}
        />
      )}
    </MachineFormScreen>
  );
}
