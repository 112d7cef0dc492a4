import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { LoadFailure } from './LoadFailure';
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
  return query.isError ? (
    <LoadFailure onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
