import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CardList } from '../../../shared/components/CardList';
import { Dialog } from '../../../shared/components/Dialog';
import { ListRow } from '../../../shared/components/ListRow';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';

interface LicenceNotice {
  /** The package's name. */
  id: string;
  licence: string;
  text: string;
}

async function loadNotices(): Promise<LicenceNotice[]> {
  const { packages, texts } = (await import('../licences.json')).default;
  return packages.map(({ name, licence, textIndex }) => ({
    id: name,
    licence,
    text: texts[textIndex],
  }));
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['licences'], queryFn: loadNotices });
  const [selection, setSelection] = useState<LicenceNotice | null>(null);
  return (
    <Screen>
      <QueryView query={query}>
        {notices => (
          <CardList
            items={notices}
            ListHeaderComponent={
              <Text variant="caption" color="secondaryText">
                {t('settings.licences.introduction')}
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
