import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncConflict } from '../../../services/database/replica/Replica';
import { Button } from '../../../shared/components/Button';
import { Section } from '../../../shared/components/Section';
import { useServices } from '../../../shared/context/services';
import { useAction } from '../../../shared/hooks/useAction';
import { useSyncState } from '../../../shared/sync/useSyncSummary';
import { RecordCard } from './RecordCard';

function ConflictCard({ conflict }: { conflict: SyncConflict }): ReactElement {
  const { resource, id, kind, originalName, newName } = conflict;
  const { t } = useTranslation();
  const { sync } = useServices();
  const dismiss = useAction(() => sync.dismissConflict(id));

  return (
    <RecordCard
      resource={resource}
      id={id}
      name={newName}
      message={t(`sync.conflicts.${kind}`, { originalName, newName })}
    >
      <Button
        isFlexible
        variant="secondary"
        icon="check"
        label={t('sync.conflicts.dismiss')}
        onPress={dismiss.run}
      />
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
