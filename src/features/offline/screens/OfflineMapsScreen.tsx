import type { Field } from '@furrowline/contracts';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { CardList } from '../../../shared/components/CardList';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { Column } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { usePlatform } from '../../../shared/context/platform';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useFields } from '../../../shared/hooks/useRecords';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useOpenTab } from '../../../shared/navigation/useOpenTab';
import { OfflineEntryCard } from '../components/OfflineEntryCard';
import { useOfflinePacks } from '../hooks/useOfflinePacks';
import {
  canDownload,
  createFieldRegion,
  listOfflineEntries,
} from '../offlineEntries';

interface PackListProps {
  fields: Field[];
  firstFieldId?: string;
}

function PackList({ fields, firstFieldId }: PackListProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const openTab = useOpenTab();
  const packs = useOfflinePacks();
  const entries = useMemo(
    () => listOfflineEntries(fields, packs.query.data ?? [], firstFieldId),
    [fields, packs.query.data, firstFieldId],
  );
  const missingFields = entries
    .filter(canDownload)
    .flatMap(({ field }) => field ?? []);
  const totalBytes = entries.reduce(
    (sum, { pack }) => sum + (pack?.sizeBytes ?? 0),
    0,
  );

  const header = (
    <Column>
      {!packs.isOnline && (
        <Banner
          tone="info"
          icon="wifi-off"
          message={t('offlineMaps.noConnection')}
        />
      )}
      <Text color="secondaryText">{t('offlineMaps.introduction')}</Text>
      <Text variant="bodyStrong">
        {t('offlineMaps.storage', {
          size: formatQuantity('fileSize', totalBytes),
        })}
      </Text>
    </Column>
  );
  const footer = missingFields.length > 1 && (
    <Button
      icon="download-multiple"
      label={t('offlineMaps.downloadAll', { fieldCount: missingFields.length })}
      isDisabled={!packs.isOnline}
      isLoading={packs.isDownloading}
      onPress={() => packs.downloadPacks(missingFields.map(createFieldRegion))}
    />
  );

  return (
    <QueryView query={packs.query}>
      {() =>
        entries.length === 0 ? (
          <EmptyState
            icon="map-outline"
            title={t('offlineMaps.empty.title')}
            message={t('offlineMaps.empty.message')}
          >
            <Button
              label={t('offlineMaps.empty.action')}
              onPress={() => openTab('Fields')}
            />
          </EmptyState>
        ) : (
          <Screen footer={footer}>
            <CardList
              items={entries}
              ListHeaderComponent={header}
              renderCard={entry => (
                <OfflineEntryCard entry={entry} packs={packs} />
              )}
            />
          </Screen>
        )
      }
    </QueryView>
  );
}

export function OfflineMapsScreen({
  route,
}: ScreenProps<'OfflineMaps'>): ReactElement {
  const { t } = useTranslation();
  const { offlineMaps } = usePlatform();
  const fieldsQuery = useFields();
  if (!offlineMaps.isAvailable) {
    return (
      <EmptyState
        icon="satellite-variant"
        title={t('offlineMaps.unavailable.title')}
        message={t('offlineMaps.unavailable.message')}
      />
    );
  }
  return (
    <QueryView query={fieldsQuery}>
      {fields => (
        <PackList fields={fields} firstFieldId={route.params?.fieldId} />
      )}
    </QueryView>
  );
}
