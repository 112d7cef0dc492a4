import type { LatLon } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapMarker } from './MapMarker';

/** The position of the phone or tablet itself. */
export function DeviceMarker({ position }: { position: LatLon }): ReactElement {
  const { t } = useTranslation();
  return (
    <MapMarker position={position} color="device" label={t('map.device')} />
  );
}
