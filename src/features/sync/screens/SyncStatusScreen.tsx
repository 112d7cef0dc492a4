import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ScrollScreen } from '../../../shared/components/Screen';
import { usePullToRefresh } from '../../../shared/sync/usePullToRefresh';
import { ConflictSection } from '../components/ConflictSection';
import { RejectedSection } from '../components/RejectedSection';
import { SummaryCard } from '../components/SummaryCard';
import { WaitingSection } from '../components/WaitingSection';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = usePullToRefresh();
  return (
    <ScrollScreen
      footer={
        <Button
          label={t('sync.syncNow')}
          icon="sync"
          isLoading={refreshing}
          onPress={onRefresh}
        />
      }
    >
      <SummaryCard />
      <ConflictSection />
      <RejectedSection />
      <WaitingSection />
    </ScrollScreen>
  );
}
