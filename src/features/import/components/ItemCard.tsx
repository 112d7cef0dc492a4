import { MAX_NAME_LENGTH, type Field } from '@furrowline/contracts';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeFieldAreaHa } from '../../../domain/boundary/fieldRings';
import { isAlreadySaved } from '../../../domain/formats/placement/importSelection';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { createStyles } from '../../../shared/context/theme';
import { TextInput } from '../../../shared/forms/TextInput';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { ImportDraft, ImportItem } from '../hooks/useImportDraft';
import { PathOptions } from './PathOptions';

interface ItemCardProps {
  item: ImportItem;
  draft: ImportDraft;
  savedFields: readonly Field[];
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

function useItemTexts({ item, draft, savedFields }: ItemCardProps): {
  details: string[];
  warnings: string[];
} {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const areaHa = useMemo(
    () => ('boundary' in item ? computeFieldAreaHa(item) : 0),
    [item],
  );
  const warnings: string[] = item.notices.map(notice =>
    t(`import.notice.${notice}`),
  );
  if ('boundary' in item) {
    const details = [t('history.field'), formatQuantity('area', areaHa)];
    if (item.obstacles.length > 0) {
      details.push(t('import.obstacleCount', { count: item.obstacles.length }));
    }
    return {
      details,
      warnings: isAlreadySaved(item, savedFields)
        ? [t('import.alreadySaved')]
        : warnings,
    };
  }
  const placement = draft.placements.get(item.id);
  const details = [
    t('history.path'),
    formatQuantity('length', item.lengthM),
    t(
      draft.isReplayed(item)
        ? 'import.driving.replay'
        : 'import.driving.repeat',
    ),
  ];
  if (placement === null) {
    warnings.unshift(t('import.needsField'));
  } else if (placement?.farDistanceM) {
    const distance = formatQuantity('distance', placement.farDistanceM);
    warnings.unshift(
      t('import.far.warning', {
        distance,
        field: draft.getName(placement.field),
      }),
    );
  } else if (placement) {
    details.push(draft.getName(placement.field));
  }
  return { details, warnings };
}

export function ItemCard(props: ItemCardProps): ReactElement {
  const { item, draft, isExpanded, onToggleExpanded } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { details, warnings } = useItemTexts(props);
  const isSelected = draft.selectedIds.has(item.id);
  const name = draft.getName(item);
  const closePathButton = 'points' in item && item.points.length > 2 && (
    <Button
      variant="secondary"
      icon="vector-polygon"
      label={t('import.closePath')}
      onPress={() => draft.closePath(item)}
    />
  );
  // The button then resolves the warning, so it comes first.
  const isFieldMissing = draft.placements.get(item.id) === null;
  return (
    <Card testID="import-item" isHighlighted={isSelected} style={styles.card}>
      <Row gap="none">
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => draft.toggleItem(item.id)}
          style={styles.checkbox}
        >
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={isSelected ? 'mapAccent' : 'secondaryText'}
          />
          <Column isFlexible gap="none">
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {details.join(' · ')}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t('import.itemOptions', { name })}
          onPress={onToggleExpanded}
        />
      </Row>
      {(isExpanded || warnings.length > 0) && (
        <Column style={styles.body}>
          {warnings.map(warning => (
            <Row key={warning} align="flex-start">
              <Icon name="alert" size={18} color="warningText" />
              <Text variant="caption" color="warningText">
                {warning}
              </Text>
            </Row>
          ))}
          {isExpanded && isFieldMissing && closePathButton}
          {isExpanded && (
            <TextInput
              label={t('common.name')}
              maxLength={MAX_NAME_LENGTH}
              placeholder={name}
              value={draft.typedNames[item.id] ?? name}
              onChangeText={text => draft.setTypedName(item.id, text)}
            />
          )}
          {isExpanded && 'points' in item && (
            <PathOptions path={item} draft={draft} />
          )}
          {isExpanded && !isFieldMissing && closePathButton}
        </Column>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  card: { gap: 0, padding: 0 },
  checkbox: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: 0,
  },
  body: { padding: spacing.sm + spacing.xs, paddingTop: 0 },
}));
