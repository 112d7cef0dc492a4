import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CardList } from '../../../shared/components/CardList';
import { Dialog } from '../../../shared/components/Dialog';
import { ListRow } from '../../../shared/components/ListRow';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { Column } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { SearchInput } from '../../../shared/forms/SearchInput';
import { filterBySearchText } from '../../../shared/utils/filterBySearchText';
import type { LicenceNotice } from '../notices/listNotices';

async function loadNotices(): Promise<LicenceNotice[]> {
  const { listNotices } = await import('../notices/listNotices');
  return listNotices();
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['licences'], queryFn: loadNotices });
  const [selection, setSelection] = useState<LicenceNotice | null>(null);
  const [searchText, setSearchText] = useState('');
  return (
    <Screen>
      <QueryView query={query}>
        {notices => (
          <CardList
            items={filterBySearchText(notices, searchText, ({ id }) => id)}
            ListHeaderComponent={
              <Column>
                <Text variant="caption" color="secondaryText">
                  {t('settings.licences.introduction')}
                </Text>
                <SearchInput value={searchText} onChangeText={setSearchText} />
              </Column>
            }
            ListEmptyComponent={
              <Text color="secondaryText" isCentered>
                {t('common.noMatches')}
              </Text>
            }
            renderCard={notice => (
              <ListRow
                title={notice.id}
                detail={notice.licence}
                onPress={() => setSelection(notice)}
              />
            )}
          />
        )}
      </QueryView>
      {selection && (
        <Dialog title={selection.id} onClose={() => setSelection(null)}>
          <ScrollView>
            <Text variant="caption">{selection.text}</Text>
          </ScrollView>
        </Dialog>
      )}
    </Screen>
  );
}
