import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { TextInput } from './TextInput';

interface SearchInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput(props: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextInput
      {...props}
      label={t('common.search')}
      isLabelHidden
      placeholder={t('common.search')}
      returnKeyType="search"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color="secondaryText"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
