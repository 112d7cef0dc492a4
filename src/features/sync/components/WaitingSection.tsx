import { RESOURCES } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Section } from '../../../shared/components/Section';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useSyncState } from '../../../shared/sync/useSyncSummary';
import { RESOURCE_ICONS } from './resourceIcons';

export function WaitingSection(): ReactElement | null {
  const { t } = useTranslation();
  const waitingCounts = useSyncState(state => state.waitingCounts);
  const resources = RESOURCES.filter(resource => waitingCounts[resource]);
  if (resources.length === 0) {
    return null;
  }
  return (
    <Section title={t('sync.waiting')}>
      <Card testID="sync-waiting">
        {resources.map(resource => (
          <Row key={resource} gap="md">
            <Icon name={RESOURCE_ICONS[resource]} color="accentText" />
            <Column isFlexible>
              <Text>{t(`sync.resource.${resource}`)}</Text>
            </Column>
            <Text variant="numeralSmall">{waitingCounts[resource]}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
