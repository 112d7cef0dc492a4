import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useFeedback } from '../../../shared/context/feedback';
import { useAction } from '../../../shared/hooks/useAction';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';

/** Asks for the location permission, then for the device's position. */
export function LocateButton({
  locateDevice,
}: {
  locateDevice: () => Promise<boolean>;
}): ReactElement {
  const { t } = useTranslation();
  const requestLocationPermission = useLocationPermission();
  const { showToast } = useFeedback();
  const action = useAction(async () => {
    if ((await requestLocationPermission()) && !(await locateDevice())) {
      showToast(t('common.location.unavailable'), 'danger');
    }
  });
  return (
    <Button
      variant="link"
      icon="crosshairs-gps"
      label={t('support.useLocation')}
      isLoading={action.isPending}
      onPress={action.run}
    />
  );
}
