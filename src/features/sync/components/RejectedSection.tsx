import { SyncErrorCode } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';
import { useAction } from '../../../shared/hooks/useAction';
import { useSyncState } from '../../../shared/sync/useSyncSummary';
import { RecordCard } from './RecordCard';

const MAX_SHOWN_ENTRY_COUNT = 20;

const REASON_BY_CODE: Partial<
  Record<string, 'tooLarge' | 'missingParent' | 'duplicateName'>
> = {
  body_too_large: 'tooLarge',
  [SyncErrorCode.unknownReference]: 'missingParent',
  [SyncErrorCode.duplicateName]: 'duplicateName',
};

export function RejectedSection(): ReactElement | null {
  const { t } = useTranslation();
  const { sync } = useServices();
  const entries = useSyncState(state => state.rejectedEntries);
  const { showToast } = useFeedback();
  const retry = useAction(async () => {
    await sync.retryRejectedEntries();
    if (sync.store.getState().rejectedEntries.length > 0) {
      showToast(t('sync.phase.rejected'), 'danger');
    }
  });
  if (entries.length === 0) {
    return null;
  }
  const hiddenCount = entries.length - MAX_SHOWN_ENTRY_COUNT;
  return (
    <Section title={t('sync.rejected.title')}>
      {entries
        .slice(0, MAX_SHOWN_ENTRY_COUNT)
        .map(({ id, resource, name, code }) => (
          <RecordCard
            key={id}
            resource={resource}
            id={id}
            name={name}
            message={t(
              `sync.rejected.reason.${REASON_BY_CODE[code] ?? 'other'}`,
              { code },
            )}
          />
        ))}
      {hiddenCount > 0 && (
        <Text color="secondaryText">
          {t('sync.rejected.more', { hiddenCount })}
        </Text>
      )}
      <Button
        variant="secondary"
        label={t('sync.rejected.retry')}
        icon="cloud-upload-outline"
        isLoading={retry.isPending}
        onPress={retry.run}
      />
    </Section>
  );
}
