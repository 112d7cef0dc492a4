import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { NumberField } from '../../../shared/forms/NumberField';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { ImportDraft } from '../hooks/useImportDraft';
import type { ImportSource } from '../hooks/useImportSource';
import { oldSpacingSchema, type SpacingControl } from '../hooks/useSaveImport';
import { EncodingControl } from './EncodingControl';

/** A larger file holds a municipality, not a farm. */
const MAX_SELECT_ALL_COUNT = 2000;

interface PreviewHeaderProps {
  draft: ImportDraft;
  source: ImportSource;
  spacingControl: SpacingControl | null;
  isParcelRegister: boolean;
}

export function PreviewHeader({
  draft,
  source,
  spacingControl,
  isParcelRegister,
}: PreviewHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { fields, paths, selectedIds } = draft;
  const items = useMemo(() => [...fields, ...paths], [fields, paths]);
  const hasUndecodedName = useMemo(
    () => items.some(({ name }) => name.includes('\ufffd')),
    [items],
  );
  const hasSelection = selectedIds.size > 0;
  return (
    <Column>
      {items.length === 0 && (
        <Banner tone="warning" message={t('import.error.nothingToImport')} />
      )}
      {items.length > 1 && (
        <Row justify="space-between">
          <Text variant="bodyStrong" testID="import-selection">
            {t('import.selection', {
              selectedCount: selectedIds.size,
              itemCount: formatQuantity('scalar', items.length),
            })}
          </Text>
          {(hasSelection || items.length <= MAX_SELECT_ALL_COUNT) && (
            <Button
              variant="link"
              label={t(hasSelection ? 'import.selectNone' : 'import.selectAll')}
              onPress={() => draft.selectItems(hasSelection ? [] : items)}
            />
          )}
        </Row>
      )}
      {isParcelRegister && !hasSelection && (
        <Banner
          tone="info"
          icon="gesture-tap"
          message={t('import.tapParcels')}
        />
      )}
      {spacingControl && (
        <NumberField
          control={spacingControl}
          name="oldSpacingM"
          quantity="dimension"
          schema={oldSpacingSchema}
          label={t('import.oldSpacing.label')}
          hint={t('import.oldSpacing.hint')}
        />
      )}
      {(hasUndecodedName || source.options.encoding !== 'UTF-8') && (
        <EncodingControl source={source} />
      )}
    </Column>
  );
}
