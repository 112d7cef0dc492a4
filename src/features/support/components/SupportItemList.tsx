import type { SupportItem } from '@furrowline/contracts';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n/languages';
import { CardList } from '../../../shared/components/CardList';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListRow } from '../../../shared/components/ListRow';
import { usePreference } from '../../../shared/context/preferences';
import { useServices } from '../../../shared/context/services';
import { Picker } from '../../../shared/forms/Picker';
import { useCatalogRefresh } from '../hooks/useCatalogRefresh';
import { useOpenUrl } from '../hooks/useOpenUrl';

function ManualRow({ item }: { item: SupportItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { manuals } = useServices().support;
  const { data: isStored } = useQuery({
    queryKey: ['isManualStored', item.url],
    queryFn: () => manuals.isManualStored(item.url),
    staleTime: 0,
    enabled: useIsFocused(),
  });
  return (
    <ListRow
      icon={isStored ? 'book-check' : 'book-arrow-down-outline'}
      title={item.title}
      detail={
        isStored ? t('support.items.stored') : t('support.items.notStored')
      }
      onPress={() => navigation.navigate('Manual', { itemId: item.id })}
    />
  );
}

function VideoRow({ item }: { item: SupportItem }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <ListRow
      icon="play-circle-outline"
      trailingIcon="open-in-new"
      title={item.title}
      detail={t('support.items.needsConnection')}
      onPress={() => openUrl(item.url, t('support.linkFailed'))}
    />
  );
}

/** The manuals or videos of one language, at first the app's. */
export function SupportItemList({
  kind,
  items,
}: {
  kind: SupportItem['kind'];
  items: SupportItem[];
}): ReactElement {
  const { t } = useTranslation();
  const refreshProps = useCatalogRefresh();
  const appLanguage = usePreference('language');
  const [chosenLanguage, setChosenLanguage] = useState<string>();
  const language = chosenLanguage ?? appLanguage;
  const ItemRow = kind === 'manual' ? ManualRow : VideoRow;
  return (
    <CardList
      key={kind}
      items={items.filter(
        item => item.kind === kind && item.language === language,
      )}
      renderCard={item => <ItemRow item={item} />}
      {...refreshProps}
      ListHeaderComponent={
        <Picker
          label={t('support.items.language')}
          options={LANGUAGES.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          value={language}
          onChange={setChosenLanguage}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon="translate"
          title={t('support.items.emptyTitle')}
          message={t('support.items.emptyMessage')}
        />
      }
    />
  );
}
