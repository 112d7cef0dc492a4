import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listRecordings,
  type RecordingTarget,
} from '../../../services/recording/recordingStorage';
import { Banner } from '../../../shared/components/Banner';
import { usePlatform } from '../../../shared/context/platform';
import { useServices } from '../../../shared/context/services';
import { useFields } from '../../../shared/hooks/useRecords';

/** Offers the latest recording that was neither saved nor discarded. */
export function UnfinishedRecordingBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServices();
  const { crashReporter } = usePlatform();
  const fields = useFields().data;
  const [targets, setTargets] = useState<RecordingTarget[]>([]);

  useFocusEffect(
    useCallback(() => {
      listRecordings(database).then(
        headers => setTargets(headers.map(header => header.target).reverse()),
        crashReporter.captureError,
      );
    }, [database, crashReporter]),
  );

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
  const target = targets.find(getFieldName);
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
