import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface QueryViewProps<T> {
  query: UseQueryResult<T>;
  children: (data: NonNullable<T>) => ReactNode;
}

/** Renders the data of `query`, or its loading, error or not-found (null) state. */
export function QueryView<T>({
  query,
  children,
}: QueryViewProps<T>): ReactNode {
  const { t } = useTranslation();
  if (query.data === null) {
    return (
      <EmptyState
        icon="file-hidden"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      />
    );
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.isError) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
    >
      <Button label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}
