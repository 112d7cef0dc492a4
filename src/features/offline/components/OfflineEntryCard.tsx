import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Chip, type ChipProps } from '../../../shared/components/Chip';
import { IconButton } from '../../../shared/components/IconButton';
import { IconTile } from '../../../shared/components/IconTile';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useFeedback } from '../../../shared/context/feedback';
import { FieldThumbnail } from '../../../shared/fields/FieldThumbnail';
import { useAction } from '../../../shared/hooks/useAction';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { OfflinePacks } from '../hooks/useOfflinePacks';
import {
  canDownload,
  createFieldRegion,
  MAX_REGION_SIDE_M,
  type OfflineEntry,
  type PackStatus,
} from '../offlineEntries';

const STATUS_CHIPS: Record<PackStatus, Omit<ChipProps, 'label'>> = {
  missing: { tone: 'neutral' },
  tooLarge: { tone: 'neutral' },
  incomplete: { tone: 'warning', icon: 'alert' },
  outdated: { tone: 'warning', icon: 'alert' },
  complete: { tone: 'success', icon: 'check' },
};

interface OfflineEntryCardProps {
  entry: OfflineEntry;
  packs: OfflinePacks;
}

export function OfflineEntryCard({
  entry,
  packs,
}: OfflineEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { requestConfirmation } = useFeedback();
  const { id, field, pack, status } = entry;
  const name = field?.name ?? t('offlineMaps.unknownField');
  const downloadStatus = packs.downloadStatuses.get(id);
  const isPending = downloadStatus === 'pending';
  const progressRatio = pack?.progressRatio ?? 0;

  const deletion = useAction(async () => {
    const isConfirmed =
      isPending ||
      (await requestConfirmation({
        title: t('offlineMaps.deletion.title'),
        message: t('offlineMaps.deletion.message', { name }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await packs.deletePack(id);
    }
  });

  return (
    <Card testID="offline-entry">
      <Row>
        {field ? (
          <FieldThumbnail outline={field.boundary} />
        ) : (
          <IconTile icon="map-outline" />
        )}
        <Column isFlexible gap="xs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Row isWrapping gap="xs">
            {isPending ? (
              <Chip
                tone="info"
                icon="download"
                label={formatQuantity('ratio', progressRatio)}
              />
            ) : (
              <Chip
                {...STATUS_CHIPS[status]}
                label={t(`offlineMaps.status.${status}`)}
              />
            )}
            {pack && (
              <Text variant="caption" color="secondaryText">
                {formatQuantity('fileSize', pack.sizeBytes)}
              </Text>
            )}
          </Row>
        </Column>
        <Column gap="xs">
          {field && canDownload(entry) && !isPending && (
            <IconButton
              variant="filled"
              icon="download"
              label={t('offlineMaps.download', { name })}
              isDisabled={packs.isDownloading || !packs.isOnline}
              onPress={() => packs.downloadPacks([createFieldRegion(field)])}
            />
          )}
          {(isPending || pack) && (
            <IconButton
              variant="outlined"
              icon={isPending ? 'close' : 'trash-can-outline'}
              label={t(
                isPending ? 'offlineMaps.cancel' : 'offlineMaps.delete',
                { name },
              )}
              onPress={deletion.run}
            />
          )}
        </Column>
      </Row>
      {isPending && <ProgressBar ratio={progressRatio} label={name} />}
      {downloadStatus === 'error' && (
        <Text role="alert" variant="caption" color="dangerText">
          {t('offlineMaps.failed')}
        </Text>
      )}
      {status === 'tooLarge' && (
        <Text variant="caption" color="secondaryText">
          {t('offlineMaps.sizeLimit', {
            limit: formatQuantity('distance', MAX_REGION_SIDE_M),
          })}
        </Text>
      )}
    </Card>
  );
}
