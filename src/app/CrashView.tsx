import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../shared/components/Banner';
import { Button } from '../shared/components/Button';
import { EmptyState } from '../shared/components/EmptyState';

interface CrashViewProps {
  /** Whether the error paused a running job. */
  wasSteering: boolean;
  onRetry: () => void;
}

export function CrashView({
  wasSteering,
  onRetry,
}: CrashViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {wasSteering && (
        <Banner
          isFullWidth
          tone="danger"
          title={t('common.crash.steeringTitle')}
          message={t('common.crash.steeringMessage')}
        />
      )}
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button isLarge label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </>
  );
}
