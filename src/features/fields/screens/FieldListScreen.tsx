import type { Field } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { CardList } from '../../../shared/components/CardList';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { SearchInput } from '../../../shared/forms/SearchInput';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import {
  useFields,
  useLatestJobTimesMs,
  usePathCounts,
} from '../../../shared/hooks/useRecords';
import { usePullToRefresh } from '../../../shared/sync/usePullToRefresh';
import { filterBySearchText } from '../../../shared/utils/filterBySearchText';
import { FieldCard } from '../components/FieldCard';
import { UnfinishedRecordingBanner } from '../components/UnfinishedRecordingBanner';

const MIN_SEARCHABLE_FIELD_COUNT = 8;

function FieldList({ fields }: { fields: Field[] }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const pathCounts = usePathCounts().data;
  const jobTimesMs = useLatestJobTimesMs().data;
  const matches = useMemo(
    () => filterBySearchText(fields, searchText, field => field.name),
    [fields, searchText],
  );
  const totalAreaHa = matches.reduce((sum, field) => sum + field.areaHa, 0);
  const isSearchable =
    fields.length >= MIN_SEARCHABLE_FIELD_COUNT || searchText !== '';
  return (
    <CardList
      {...usePullToRefresh()}
      items={matches}
      renderCard={field => (
        <FieldCard
          field={field}
          pathCount={pathCounts && (pathCounts[field.id] ?? 0)}
          lastJobTimeMs={jobTimesMs?.[field.id]}
        />
      )}
      ListHeaderComponent={
        <Column>
          {isSearchable && (
            <SearchInput value={searchText} onChangeText={setSearchText} />
          )}
          <Text variant="captionStrong" color="secondaryText">
            {matches.length === 0
              ? t('common.noMatches')
              : t('fields.list.total', {
                  count: matches.length,
                  area: formatQuantity('area', totalAreaHa),
                })}
          </Text>
        </Column>
      }
    />
  );
}

export function FieldListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fieldsQuery = useFields();
  const hasFields = !!fieldsQuery.data?.length;
  const addButton = (
    <Button
      isFlexible={hasFields}
      icon="plus"
      label={t('fields.add')}
      onPress={() => navigation.navigate('FieldEditor')}
    />
  );
  const importButton = (
    <Button
      isFlexible={hasFields}
      variant="secondary"
      icon="file-import-outline"
      label={t('fields.list.import')}
      onPress={() => navigation.navigate('Import')}
    />
  );
  return (
    <Screen
      footer={
        hasFields && (
          <Row>
            {importButton}
            {addButton}
          </Row>
        )
      }
    >
      <UnfinishedRecordingBanner />
      <QueryView query={fieldsQuery}>
        {fields =>
          hasFields ? (
            <FieldList fields={fields} />
          ) : (
            <EmptyState
              icon="vector-polygon"
              title={t('fields.list.emptyTitle')}
              message={t('fields.list.emptyMessage')}
            >
              {addButton}
              {importButton}
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
