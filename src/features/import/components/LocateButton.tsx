import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { useFeedback } from '../../../shared/context/feedback';
import { usePlatform } from '../../../shared/context/platform';
import { useAction } from '../../../shared/hooks/useAction';
import { useParentMap } from '../../../shared/map';

/** Close enough to tap single parcels. */
const PARCEL_ZOOM = 16;

/** Moves the map to the device, to find one's own parcels in a whole municipality. */
export function LocateButton(): ReactElement {
  const { t } = useTranslation();
  const { geolocation, permissions } = usePlatform();
  const { showToast } = useFeedback();
  const map = useParentMap();
  const locateDevice = useAction(async () => {
    const position =
      (await permissions.requestPermission('location')) &&
      (await geolocation.getCurrentPosition().catch(() => null));
    if (position) {
      map.centreOn(position, PARCEL_ZOOM);
    } else {
      showToast(t('import.location.unavailable'), 'danger');
    }
  });
  return (
    <IconButton
      variant="map"
      icon="crosshairs-gps"
      label={t('import.location.show')}
      isDisabled={locateDevice.isPending}
      onPress={locateDevice.run}
    />
  );
}
