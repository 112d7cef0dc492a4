import type { Field } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { FieldThumbnail } from '../../../shared/fields/FieldThumbnail';
import { useFormatter } from '../../../shared/hooks/useFormatter';

interface FieldCardProps {
  field: Field;
  /** Undefined while it loads. */
  pathCount: number | undefined;
  lastJobTimeMs: number | undefined;
}

export const FieldCard = memo(function FieldListCard({
  field,
  pathCount,
  lastJobTimeMs,
}: FieldCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity, formatDate } = useFormatter();
  return (
    <Card
      testID="field-card"
      onPress={() => navigation.navigate('FieldDetail', { fieldId: field.id })}
    >
      <Row gap="md">
        <FieldThumbnail outline={field.boundary} />
        <Column isFlexible gap="xs">
          <Text variant="subheading" numberOfLines={2}>
            {field.name}
          </Text>
          <Row isWrapping>
            <Text variant="bodyStrong" color="secondaryText">
              {formatQuantity('area', field.areaHa)}
            </Text>
            {pathCount === 0 && <Chip label={t('fields.list.noPaths')} />}
            {!!pathCount && (
              <Chip
                tone="info"
                icon="vector-polyline"
                label={t('fields.list.pathCount', { count: pathCount })}
              />
            )}
          </Row>
          {lastJobTimeMs !== undefined && (
            <Text variant="caption" color="secondaryText">
              {t('fields.list.lastJob', { date: formatDate(lastJobTimeMs) })}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
    </Card>
  );
});
