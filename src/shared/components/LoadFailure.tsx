import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function LoadFailure({
  onRetry,
  children,
}: PropsWithChildren<{ onRetry: () => void }>): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
