import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapMarker, VehicleMarker } from '../../../shared/map';
import type { MachinePose } from '../../../store/driveStore';
import { useDriveState } from '../hooks/useDriveState';
import { useFollowCamera } from '../hooks/useFollowCamera';
import { useLiveTrack } from '../hooks/useLiveTrack';
import type { MapOrientation } from '../utils/followCamera';
import { isFinished } from '../utils/isFinished';

interface LiveOverlayProps {
  orientation: MapOrientation;
}

function FollowedVehicle({
  pose,
  orientation,
}: LiveOverlayProps & { pose: MachinePose }): ReactElement {
  const isStale = useDriveState(
    ({ status }) => !status || status.fix === 'none',
  );
  const widthM = useDriveState(
    ({ job }) => job?.snapshot.vehicle.implementWidthM ?? 0,
  );
  return (
    <VehicleMarker
      position={pose}
      headingDeg={pose.headingDeg}
      implementWidthM={widthM}
      isStale={isStale}
      screenPoint={useFollowCamera(pose, orientation, widthM)}
    />
  );
}

function LiveMarkers({ orientation }: LiveOverlayProps): ReactElement {
  const { t } = useTranslation();
  const jobId = useDriveState(({ job }) => job?.id);
  const pose = useDriveState(state => state.pose);
  const passStart = useDriveState(({ state, guidance }) =>
    isFinished(state) ? null : guidance?.approach?.position,
  );
  return (
    <>
      {passStart && (
        <MapMarker
          position={passStart}
          icon="flag-variant"
          color="activePass"
          label={t('drive.passStart')}
        />
      )}
      {pose && (
        <FollowedVehicle key={jobId} pose={pose} orientation={orientation} />
      )}
    </>
  );
}

/** Everything on the map that changes with each status. It does no work behind another screen. */
export function LiveOverlay(props: LiveOverlayProps): ReactElement | null {
  const isFocused = useIsFocused();
  useLiveTrack(isFocused);
  return isFocused ? <LiveMarkers {...props} /> : null;
}
