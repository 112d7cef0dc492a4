import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import {
  useSyncState,
  useSyncSummary,
} from '../../../shared/sync/useSyncSummary';

export function SummaryCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { phase, title, icon, color } = useSyncSummary();
  const lastSyncedAt = useSyncState(state => state.lastSyncedAt);
  return (
    <Card>
      <Row gap="md">
        <Icon name={icon} size={40} color={color} />
        <Column isFlexible gap="none">
          <Text variant="subheading" role="status" aria-live="polite">
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {lastSyncedAt
              ? t('sync.lastSynced', { time: formatDateTime(lastSyncedAt) })
              : t('sync.neverSynced')}
          </Text>
        </Column>
      </Row>
      <Text color="secondaryText">{t(`sync.explanation.${phase}`)}</Text>
    </Card>
  );
}
