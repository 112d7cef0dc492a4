import { MAX_PRESET_COUNT, type Machine } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeSpacingM } from '../../../domain/planner';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useFormatter } from '../../../shared/hooks/useFormatter';

export function WorkPresetList({
  machine,
}: {
  machine: Machine;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatQuantity } = useFormatter();
  const openEditor = (presetId?: string): void =>
    navigate('WorkPresetEditor', { machineId: machine.id, presetId });
  return (
    <Section title={t('machines.preset.list')}>
      {machine.presets.length === 0 && (
        <Text variant="caption" color="secondaryText">
          {t('machines.preset.empty')}
        </Text>
      )}
      {machine.presets.map(preset => (
        <ListRow
          key={preset.id}
          icon="rake"
          title={preset.name}
          detail={t('machines.preset.summary', {
            width: formatQuantity('dimension', preset.implementWidthM),
            spacing: formatQuantity('dimension', computeSpacingM(preset)),
          })}
          onPress={() => openEditor(preset.id)}
        />
      ))}
      {machine.presets.length < MAX_PRESET_COUNT ? (
        <Button
          variant="secondary"
          icon="plus"
          label={t('machines.preset.add')}
          onPress={openEditor}
        />
      ) : (
        <Text variant="caption" color="secondaryText">
          {t('machines.preset.limit', { max: MAX_PRESET_COUNT })}
        </Text>
      )}
    </Section>
  );
}
