import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { useFeedback } from '../../../shared/context/feedback';
import { usePlatform } from '../../../shared/context/platform';
import { useAction } from '../../../shared/hooks/useAction';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { useParentMap } from '../../../shared/map';

/** Close enough to tap single parcels. */
const PARCEL_ZOOM = 16;

/** Moves the map to the device, to find one's own parcels in a whole municipality. */
export function LocateButton(): ReactElement {
  const { t } = useTranslation();
  const { geolocation } = usePlatform();
  const requestLocationPermission = useLocationPermission();
  const { showToast } = useFeedback();
  const map = useParentMap();
  const locateDevice = useAction(async () => {
    if (!(await requestLocationPermission())) {
      return;
    }
    const position = await geolocation.getCurrentPosition().catch(() => null);
    if (position) {
      map.centreOn(position, PARCEL_ZOOM);
    } else {
      showToast(t('common.location.unavailable'), 'danger');
    }
  });
  return (
    <IconButton
      variant="map"
      icon="crosshairs-gps"
      label={t('common.location.show')}
      isDisabled={locateDevice.isPending}
      onPress={locateDevice.run}
    />
  );
}
