import type { LatLon } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { useFeedback } from '../../../shared/context/feedback';
import { usePlatform } from '../../../shared/context/platform';
import type { Tractor } from '../../../shared/fields/useTractor';
import { useAction } from '../../../shared/hooks/useAction';
import { useParentMap } from '../../../shared/map';
import type { DeviceLocation } from '../hooks/useDeviceLocation';

const MIN_LOCATED_ZOOM = 17;

interface LocationButtonsProps {
  tractor: Tractor;
  device: DeviceLocation;
}

export function LocationButtons({
  tractor,
  device,
}: LocationButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { geolocation } = usePlatform();
  const { showToast } = useFeedback();
  const map = useParentMap();

  function showPosition(position: LatLon | null, failureMessage: string): void {
    if (position) {
      const { zoom } = map.store.getState().viewport;
      map.centreOn(position, Math.max(zoom, MIN_LOCATED_ZOOM));
    } else {
      showToast(failureMessage, 'danger');
    }
  }

  const showTractor = useAction(async () => {
    await tractor.connect();
    showPosition(tractor.getStatus(), t('fields.location.tractorUnavailable'));
  });
  const showDevice = useAction(async () => {
    if (await device.requestAccess()) {
      showPosition(
        device.position ??
          (await geolocation.getCurrentPosition().catch(() => null)),
        t('common.location.unavailable'),
      );
    }
  });

  return (
    <>
      {tractor.machine && (
        <IconButton
          variant="map"
          icon="tractor"
          label={t('fields.location.showTractor')}
          isDisabled={showTractor.isPending}
          onPress={showTractor.run}
        />
      )}
      <IconButton
        variant="map"
        icon="crosshairs-gps"
        label={t('common.location.show')}
        isDisabled={showDevice.isPending}
        onPress={showDevice.run}
      />
    </>
  );
}
