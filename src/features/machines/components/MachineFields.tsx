import { machineSchema, machineTypeSchema } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { FieldRow } from '../../../shared/forms/FieldRow';
import { NumberField } from '../../../shared/forms/NumberField';
import { SegmentedField } from '../../../shared/forms/SegmentedControl';
import { TextField } from '../../../shared/forms/TextField';
import type { MachineFormValues } from '../hooks/useMachineForm';
import { AntennaDiagram } from './AntennaDiagram';

type DimensionName = Exclude<
  keyof MachineFormValues,
  'name' | 'type' | 'terminalId'
>;

export function MachineFields({
  control,
}: {
  control: Control<MachineFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const [offsetXM, offsetYM] = useWatch({
    control,
    name: ['antennaOffsetXM', 'antennaOffsetYM'],
  });
  const renderDimension = (name: DimensionName): ReactElement => (
    <NumberField
      control={control}
      name={name}
      label={t(`machines.dimension.${name}`)}
      quantity="dimension"
      schema={machineSchema.shape[name]}
    />
  );
  return (
    <>
      <Section title={t('machines.machine')}>
        <TextField control={control} name="name" label={t('common.name')} />
        <SegmentedField
          control={control}
          name="type"
          label={t('machines.typeLabel')}
          options={machineTypeSchema.options.map(value => ({
            value,
            label: t(`machines.type.${value}`),
          }))}
        />
        <FieldRow>
          {renderDimension('implementWidthM')}
          {renderDimension('frontOverhangM')}
        </FieldRow>
      </Section>
      <Section title={t('machines.antenna.title')}>
        <AntennaDiagram isLeft={offsetXM < 0} isBehind={offsetYM < 0} />
        <Text variant="caption" color="secondaryText">
          {t('machines.antenna.hint')}
        </Text>
        <FieldRow>
          {renderDimension('antennaOffsetXM')}
          {renderDimension('antennaOffsetYM')}
          {renderDimension('antennaOffsetZM')}
        </FieldRow>
      </Section>
    </>
  );
}
