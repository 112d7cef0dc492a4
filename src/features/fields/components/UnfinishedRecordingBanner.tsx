import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listRecordings,
  RECORDING_HEADERS_KEY,
  type RecordingTarget,
} from '../../../services/recording/recordingStorage';
import { Banner } from '../../../shared/components/Banner';
import { useDatabaseQuery, useFields } from '../../../shared/hooks/useRecords';

/** Offers the latest recording that was neither saved nor discarded. */
export function UnfinishedRecordingBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fields = useFields().data;
  const headers =
    useDatabaseQuery(
      ['localValues', 'value', RECORDING_HEADERS_KEY],
      listRecordings,
    ).data ?? [];

  // The editor saves the boundary of a deleted field as a new field.
  const getFieldName = ({
    kind,
    fieldId,
  }: RecordingTarget): string | undefined =>
    fields &&
    (fields.find(({ id }) => id === fieldId)?.name ??
      (kind === 'field'
        ? t('fields.recording.unfinished.newField')
        : undefined));
  const target = headers
    .map(header => header.target)
    .reverse()
    .find(getFieldName);
  if (!target) {
    return null;
  }
  return (
    <Banner
      isFullWidth
      tone="info"
      icon="record-circle-outline"
      title={t(`fields.recording.unfinished.${target.kind}`)}
      message={getFieldName(target)}
      action={{
        label: t('fields.recording.unfinished.open'),
        onPress: () =>
          target.kind === 'field'
            ? navigation.navigate('FieldEditor', target)
            : navigation.navigate('PathEditor', target),
      }}
    />
  );
}
