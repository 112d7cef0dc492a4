import type { Resource } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useRecord } from '../../../shared/hooks/useRecords';
import { RESOURCE_ICONS } from './resourceIcons';

interface RecordCardProps extends PropsWithChildren {
  resource: Resource;
  id: string;
  name: string;
  message: string;
}

/** A record that needs the user's attention. `children` are its buttons beside Open. */
export function RecordCard({
  resource,
  id,
  name,
  message,
  children,
}: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: record } = useRecord(resource, id);

  function openRecord(): void {
    if (resource === 'machines') {
      navigation.navigate('MachineDetail', { machineId: id });
    } else if (resource === 'jobs') {
      navigation.navigate('JobDetail', { jobId: id });
    } else {
      const fieldId = record && 'fieldId' in record ? record.fieldId : id;
      navigation.navigate('FieldDetail', { fieldId });
    }
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={RESOURCE_ICONS[resource]} />
        <Text variant="subheading">{name}</Text>
      </Row>
      <Text color="secondaryText">{message}</Text>
      <Row>
        {record && (
          <Button
            isFlexible
            variant="secondary"
            label={t('sync.open')}
            onPress={openRecord}
          />
        )}
        {children}
      </Row>
    </Card>
  );
}
