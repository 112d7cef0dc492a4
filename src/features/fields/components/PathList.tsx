import type { Path } from '@furrowline/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { createPathOption } from '../../../shared/fields/pathModes';
import { OptionDialog } from '../../../shared/forms/OptionDialog';

const MAX_ROW_COUNT = 8;

interface PathListProps {
  paths: readonly Path[];
  selectedPathId: string;
  onSelect: (pathId: string) => void;
}

export function PathList({
  paths,
  selectedPathId,
  onSelect,
}: PathListProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const options = paths.map(path => createPathOption(path, t));
  const title = t('fields.list.pathCount', { count: paths.length });
  return (
    <Section title={title}>
      {options.slice(0, MAX_ROW_COUNT).map(({ value, label, ...rowProps }) => (
        <ListRow
          key={value}
          {...rowProps}
          title={label}
          isHighlighted={value === selectedPathId}
          trailingIcon={
            value === selectedPathId ? 'radiobox-marked' : 'radiobox-blank'
          }
          onPress={() => onSelect(value)}
        />
      ))}
      {paths.length > MAX_ROW_COUNT && (
        <Button
          variant="link"
          label={t('paths.showAll')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <OptionDialog
          title={title}
          options={options}
          selectedValue={selectedPathId}
          onSelect={onSelect}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Section>
  );
}
