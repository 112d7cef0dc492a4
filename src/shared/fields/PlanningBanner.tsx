import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import type { RoutePreview } from './useRoutePreview';

/** Shows why planning ended without a plan: an error or a cancellation. */
export function PlanningBanner({
  preview,
}: {
  preview: RoutePreview;
}): ReactElement | null {
  const { t } = useTranslation();
  if (preview.errorMessage) {
    return <Banner tone="danger" message={preview.errorMessage} />;
  }
  return preview.status === 'cancelled' ? (
    <Banner
      tone="info"
      message={t('paths.preview.cancelled')}
      action={{ label: t('paths.preview.retry'), onPress: preview.retry }}
    />
  ) : null;
}
