import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Dialog } from '../components/Dialog';
import type { IconName } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';
import { createStyles } from '../context/theme';
import { filterBySearchText } from '../utils/filterBySearchText';
import { SearchInput } from './SearchInput';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface OptionDialogProps<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A modal list of choices, searchable when it is long. Selecting one closes it. */
export function OptionDialog<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionDialogProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const unselectedIcon =
    selectedValue === undefined ? 'chevron-right' : 'radiobox-blank';
  return (
    <Dialog title={title} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchInput value={searchText} onChangeText={setSearchText} />
      )}
      <FlatList
        data={filterBySearchText(options, searchText, option => option.label)}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text color="secondaryText">{t('common.noMatches')}</Text>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            detail={item.detail}
            icon={item.icon}
            isHighlighted={item.value === selectedValue}
            trailingIcon={
              item.value === selectedValue ? 'radiobox-marked' : unselectedIcon
            }
            onPress={() => {
              onClose();
              onSelect(item.value);
            }}
          />
        )}
      />
    </Dialog>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
}));
