import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { useServices } from '../../../shared/context/services';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ManualViewer } from '../components/ManualViewer';
import { useOpenUrl } from '../hooks/useOpenUrl';

export function ManualScreen({
  navigation,
  route,
}: ScreenProps<'Manual'>): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const item = useStore(useServices().support.store, ({ catalogs }) =>
    catalogs?.items.find(({ id }) => id === route.params.itemId),
  );

  useLayoutEffect(() => {
    if (item) {
      navigation.setOptions({ title: item.title });
    }
  }, [navigation, item]);

  if (!item) {
    return (
      <EmptyState
        icon="file-hidden"
        title={t('common.notFound.title')}
        message={t('support.manual.withdrawn')}
      />
    );
  }
  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          icon="open-in-new"
          label={t('support.manual.openExternally')}
          onPress={() => openUrl(item.url, t('support.linkFailed'))}
        />
      }
    >
      <ManualViewer key={item.url} item={item} />
    </Screen>
  );
}
