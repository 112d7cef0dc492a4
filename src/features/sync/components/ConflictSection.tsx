import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncConflict } from '../../../services/database/replica/Replica';
import { Button } from '../../../shared/components/Button';
import { Section } from '../../../shared/components/Section';
import { Row } from '../../../shared/components/Stack';
import { useServices } from '../../../shared/context/services';
import { useAction } from '../../../shared/hooks/useAction';
import { useRecord } from '../../../shared/hooks/useRecords';
import { useSyncState } from '../../../shared/sync/useSyncSummary';
import { RecordCard } from './RecordCard';

function ConflictCard({ conflict }: { conflict: SyncConflict }): ReactElement {
  const { resource, id, kind, originalName, newName } = conflict;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useServices();
  const { data: record } = useRecord(resource, id);
  const dismiss = useAction(() => sync.dismissConflict(id));

  function openRecord(): void {
    if (resource === 'machines') {
      navigation.navigate('MachineDetail', { machineId: id });
    } else {
      const fieldId = record && 'fieldId' in record ? record.fieldId : id;
      navigation.navigate('FieldDetail', { fieldId });
    }
  }

  return (
    <RecordCard
      resource={resource}
      name={newName}
      message={t(`sync.conflicts.${kind}`, { originalName, newName })}
    >
      <Row>
        {record && (
          <Button
            isFlexible
            variant="secondary"
            label={t('sync.conflicts.open')}
            onPress={openRecord}
          />
        )}
        <Button
          isFlexible
          variant="secondary"
          icon="check"
          label={t('sync.conflicts.dismiss')}
          onPress={dismiss.run}
        />
      </Row>
    </RecordCard>
  );
}

export function ConflictSection(): ReactElement | null {
  const { t } = useTranslation();
  const conflicts = useSyncState(state => state.conflicts);
  if (conflicts.length === 0) {
    return null;
  }
  return (
    <Section title={t('sync.conflicts.title')}>
      {conflicts.map(conflict => (
        <ConflictCard key={conflict.id} conflict={conflict} />
      ))}
    </Section>
  );
}
