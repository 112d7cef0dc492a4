import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ProgressBar } from '../components/ProgressBar';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import type { RoutePreview } from './useRoutePreview';

/** Shows why `preview` has no plan: progress with Cancel, a cancellation or an error. */
export function PlanningStatus({
  preview,
}: {
  preview: RoutePreview;
}): ReactElement | null {
  const { t } = useTranslation();
  if (preview.errorMessage) {
    return <Banner tone="danger" message={preview.errorMessage} />;
  }
  if (preview.status === 'cancelled') {
    return (
      <Banner
        tone="info"
        message={t('paths.preview.cancelled')}
        action={{ label: t('paths.preview.retry'), onPress: preview.retry }}
      />
    );
  }
  if (preview.progress === null) {
    return null;
  }
  const label = t('paths.preview.planning');
  return (
    <Row gap="md">
      <Column isFlexible gap="xs">
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <ProgressBar ratio={preview.progress} label={label} />
      </Column>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={preview.cancel}
      />
    </Row>
  );
}
