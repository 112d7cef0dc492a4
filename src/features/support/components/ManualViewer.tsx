import type { SupportItem } from '@furrowline/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadingState } from '../../../shared/components/LoadingState';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { usePlatform } from '../../../shared/context/platform';
import { createStyles } from '../../../shared/context/theme';
import { useManualFile } from '../hooks/useManualFile';
import { useOpenUrl } from '../hooks/useOpenUrl';

export function ManualViewer({ item }: { item: SupportItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = usePlatform();
  const openUrl = useOpenUrl();
  const file = useManualFile(item.url);
  const [pageLabel, setPageLabel] = useState('');

  if (file.failure) {
    return (
      <EmptyState
        icon="book-alert-outline"
        title={t('support.manual.failedTitle')}
        message={t(`support.manual.failures.${file.failure}`)}
      >
        <Button label={t('common.retry')} onPress={file.retryOpen} />
      </EmptyState>
    );
  }
  if (file.downloadRatio !== undefined) {
    const title = t('support.manual.downloadingTitle');
    return (
      <EmptyState
        icon="book-arrow-down-outline"
        title={title}
        message={t('support.manual.downloadingMessage')}
      >
        <ProgressBar label={title} ratio={file.downloadRatio} />
      </EmptyState>
    );
  }
  if (!file.uri) {
    return <LoadingState />;
  }
  return (
    <>
      <PdfView
        uri={file.uri}
        title={item.title}
        onPageChange={(pageNumber, pageCount) =>
          setPageLabel(`${pageNumber} / ${pageCount}`)
        }
        onLinkPress={url => openUrl(url, t('support.linkFailed'))}
        onError={file.handleRenderError}
      />
      {pageLabel !== '' && (
        <View style={styles.pageLabel}>
          <Chip label={pageLabel} />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  pageLabel: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    pointerEvents: 'none',
  },
}));
