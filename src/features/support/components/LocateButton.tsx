import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useFeedback } from '../../../shared/context/feedback';
import { usePlatform } from '../../../shared/context/platform';
import { useAction } from '../../../shared/hooks/useAction';

/** Asks for the location permission, then for the device's position. */
export function LocateButton({
  locateDevice,
}: {
  locateDevice: () => Promise<boolean>;
}): ReactElement {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const { requestConfirmation, showToast } = useFeedback();
  const action = useAction(async () => {
    if (!(await permissions.requestPermission('location'))) {
      const isConfirmed = await requestConfirmation({
        title: t('support.location.deniedTitle'),
        message: t('support.location.deniedMessage'),
        confirmLabel: t('common.openSettings'),
      });
      if (isConfirmed) {
        await permissions.openSettings();
      }
    } else if (!(await locateDevice())) {
      showToast(t('support.location.unavailable'), 'danger');
    }
  });
  return (
    <Button
      variant="link"
      icon="crosshairs-gps"
      label={t('support.location.use')}
      isLoading={action.isPending}
      onPress={action.run}
    />
  );
}
