import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { useSyncState, useSyncSummary } from './useSyncSummary';

/** Shown under a tab's header: something to review, or no connection. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phase, title, icon } = useSyncSummary();
  const hasConflicts = useSyncState(state => state.conflicts.length > 0);

  if (hasConflicts || phase === 'rejected') {
    return (
      <Banner
        isFullWidth
        tone="warning"
        message={hasConflicts ? t('sync.conflicts.banner') : title}
        action={{
          label: t('sync.review'),
          onPress: () => navigation.navigate('SyncStatus'),
        }}
      />
    );
  }
  return phase === 'offline' || phase === 'backend' ? (
    <Banner
      isFullWidth
      tone="info"
      icon={icon}
      message={phase === 'offline' ? t('sync.offlineBanner') : title}
    />
  ) : null;
}
