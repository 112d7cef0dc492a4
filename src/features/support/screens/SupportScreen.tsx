import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Column } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useServices } from '../../../shared/context/services';
import { createStyles } from '../../../shared/context/theme';
import { SegmentedControl } from '../../../shared/forms/SegmentedControl';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { DealerMap } from '../components/DealerMap';
import { SupportItemList } from '../components/SupportItemList';
import { useFreshCatalogs } from '../hooks/useFreshCatalogs';

const SECTIONS = ['dealer', 'manual', 'video'] as const;

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { support } = useServices();
  const { catalogs, refreshStatus } = useStore(support.store);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('dealer');
  useFreshCatalogs();

  const retryButton = (
    <Button
      label={t('common.retry')}
      isLoading={refreshStatus === 'pending'}
      onPress={support.refreshCatalogs}
    />
  );

  if (!catalogs) {
    return refreshStatus === 'failed' ? (
      <EmptyState
        icon="cloud-off-outline"
        title={t('support.unavailableTitle')}
        message={t('support.unavailableMessage')}
      >
        {retryButton}
      </EmptyState>
    ) : (
      <LoadingState />
    );
  }

  const dealerContent =
    catalogs.dealers.length > 0 ? (
      <DealerMap dealers={catalogs.dealers} />
    ) : (
      <EmptyState
        icon="store-outline"
        title={t('support.dealers.emptyTitle')}
        message={t('support.dealers.emptyMessage')}
      >
        {retryButton}
      </EmptyState>
    );

  return (
    <Column isFlexible gap="none">
      <Column gap="xs" style={styles.header}>
        <SegmentedControl
          label={t('common.tabs.Support')}
          isLabelHidden
          options={SECTIONS.map(value => ({
            value,
            label: t(`support.sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
        {refreshStatus === 'failed' && (
          <Text
            role="status"
            variant="caption"
            color="secondaryText"
            isCentered
          >
            {t('support.cached', { date: formatDate(catalogs.fetchedAtMs) })}
          </Text>
        )}
      </Column>
      {section === 'dealer' ? (
        dealerContent
      ) : (
        <SupportItemList kind={section} items={catalogs.items} />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
