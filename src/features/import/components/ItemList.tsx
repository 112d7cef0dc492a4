import type { Field } from '@furrowline/contracts';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SkippedItem } from '../../../domain/formats/types';
import { describeSkipReason } from '../../../services/import/importMessages';
import { CardList } from '../../../shared/components/CardList';
import { Section } from '../../../shared/components/Section';
import { Column } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useParentMap } from '../../../shared/map';
import type { ImportDraft, ImportItem } from '../hooks/useImportDraft';
import { getItemPositions } from '../hooks/useImportScene';
import { ItemCard } from './ItemCard';

interface ItemListProps {
  draft: ImportDraft;
  savedFields: readonly Field[];
  skipped: readonly SkippedItem[];
  /** Lists a field only once it is selected on the map. */
  isParcelRegister: boolean;
  header: ReactElement;
}

export function ItemList({
  draft,
  savedFields,
  skipped,
  isParcelRegister,
  header,
}: ItemListProps): ReactElement {
  const { t } = useTranslation();
  const map = useParentMap();
  const { paths } = draft;
  const fields = isParcelRegister ? draft.selectedFields : draft.fields;
  const [expandedId, setExpandedId] = useState(
    fields.length + paths.length === 1 ? (fields[0] ?? paths[0]).id : null,
  );
  const rows = useMemo(
    () => [
      ...[...fields, ...paths].map(item => ({ id: `item${item.id}`, item })),
      ...skipped.map((item, index) => ({ id: `skipped${index}`, item })),
    ],
    [fields, paths, skipped],
  );

  function toggleExpanded(item: ImportItem): void {
    setExpandedId(item.id === expandedId ? null : item.id);
    map.showPositions(getItemPositions(item));
  }

  function renderRow({ item }: (typeof rows)[number]): ReactElement {
    return 'reason' in item ? (
      <Column gap="none" testID="skipped-item">
        {item === skipped[0] && (
          <Section title={t('import.skipped', { itemCount: skipped.length })} />
        )}
        <Text variant="captionStrong">{item.name}</Text>
        <Text
          variant="caption"
          color={item.reason === 'invalidFile' ? 'dangerText' : 'secondaryText'}
        >
          {describeSkipReason(item, t)}
        </Text>
      </Column>
    ) : (
      <ItemCard
        item={item}
        draft={draft}
        savedFields={savedFields}
        isExpanded={item.id === expandedId}
        onToggleExpanded={() => toggleExpanded(item)}
      />
    );
  }

  return (
    <CardList
      numColumns={1}
      items={rows}
      renderCard={renderRow}
      ListHeaderComponent={header}
    />
  );
}
