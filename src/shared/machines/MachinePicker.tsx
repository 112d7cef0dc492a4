import type { Machine } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../forms/FieldRow';
import { Picker } from '../forms/Picker';
import { useFormatter } from '../hooks/useFormatter';
import { MACHINE_ICONS } from './machineIcons';
import type { MachineChoice } from './machineSuggestion';

interface MachinePickerProps {
  machines: readonly Machine[];
  machineId: string | null | undefined;
  presetId?: string | null;
  /** Omits the preset picker. */
  isMachineOnly?: boolean;
  isDisabled?: boolean;
  onChange: (choice: MachineChoice) => void;
}

/** Picks a machine and, when it has any, one of its work presets. */
export function MachinePicker({
  machines,
  machineId,
  presetId = null,
  isMachineOnly,
  isDisabled,
  onChange,
}: MachinePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const machine = machines.find(({ id }) => id === machineId);
  const formatWidth = ({
    implementWidthM,
  }: {
    implementWidthM: number;
  }): string => formatQuantity('dimension', implementWidthM);

  const machinePicker = (
    <Picker
      label={t('machines.machine')}
      isDisabled={isDisabled}
      value={machine?.id}
      options={machines.map(option => ({
        value: option.id,
        label: option.name,
        icon: MACHINE_ICONS[option.type],
        detail: `${formatWidth(option)} · ${
          option.calibrated ? option.terminalId : t('machines.notCalibrated')
        }`,
      }))}
      onChange={id =>
        onChange({
          machineId: id,
          presetId: id === machineId ? presetId : undefined,
        })
      }
    />
  );
  if (isMachineOnly || !machine?.presets.length) {
    return machinePicker;
  }
  return (
    <FieldRow>
      {machinePicker}
      <Picker
        label={t('machines.preset.title')}
        isDisabled={isDisabled}
        value={presetId}
        options={[
          {
            value: null,
            label: t('machines.preset.none'),
            detail: formatWidth(machine),
          },
          ...machine.presets.map(preset => ({
            value: preset.id,
            label: preset.name,
            detail: `${formatWidth(preset)} · ${t(
              `machines.workType.${preset.workType}`,
            )}`,
          })),
        ]}
        onChange={id => onChange({ machineId: machine.id, presetId: id })}
      />
    </FieldRow>
  );
}
