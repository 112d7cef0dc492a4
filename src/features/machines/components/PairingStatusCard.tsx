import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useTheme } from '../../../shared/context/theme';

export function PairingStatusCard({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="bluetooth-audio" />
        <Column isFlexible gap="none">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="secondaryText">
            {message}
          </Text>
        </Column>
        <ActivityIndicator aria-hidden color={colors.accentText} />
      </Row>
    </Card>
  );
}
