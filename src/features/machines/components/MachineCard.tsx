import type { Machine } from '@furrowline/contracts';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Icon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { ConnectionChip, FixChip } from '../../../shared/machines/MachineChips';
import { MACHINE_ICONS } from '../../../shared/machines/machineIcons';

interface MachineCardProps extends PropsWithChildren {
  machine: Machine;
  onPress?: () => void;
}

export function MachineCard({
  machine,
  onPress,
  children,
}: MachineCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon={MACHINE_ICONS[machine.type]} />
        <Column isFlexible gap="none">
          <Text variant="subheading">{machine.name}</Text>
          {/* Two texts, so that a line never breaks at the ID's hyphen. */}
          <Row isWrapping gap="none">
            <Text variant="caption" color="secondaryText">
              {t(`machines.type.${machine.type}`)} ·{' '}
              {formatQuantity('dimension', machine.implementWidthM)} ·&nbsp;
            </Text>
            <Text variant="caption" color="secondaryText">
              {machine.terminalId}
            </Text>
          </Row>
        </Column>
        {onPress && <Icon name="chevron-right" color="secondaryText" />}
      </Row>
      <Row isWrapping>
        {machine.calibrated ? (
          <Chip tone="success" icon="check" label={t('machines.calibrated')} />
        ) : (
          <Chip
            tone="warning"
            icon="alert"
            label={t('machines.notCalibrated')}
          />
        )}
        <ConnectionChip terminalId={machine.terminalId} />
        <FixChip terminalId={machine.terminalId} />
      </Row>
      {children}
    </Card>
  );
}
