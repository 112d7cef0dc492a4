import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface LoadFailureProps extends PropsWithChildren {
  /** A later app version wrote the data. */
  isAppOutdated?: boolean;
  onRetry: () => void;
}

export function LoadFailure({
  isAppOutdated,
  onRetry,
  children,
}: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const cause = isAppOutdated ? 'appOutdated' : 'loadFailed';
  return (
    <EmptyState
      icon={isAppOutdated ? 'cellphone-arrow-down' : 'database-alert-outline'}
      title={t(`common.${cause}.title`)}
      message={t(`common.${cause}.message`)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
