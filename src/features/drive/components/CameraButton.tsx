import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../../shared/components/IconButton';
import { useParentMap } from '../../../shared/map';
import { useDriveState } from '../hooks/useDriveState';
import type { MapOrientation } from '../utils/followCamera';

interface CameraButtonProps {
  orientation: MapOrientation;
  onOrientationChange: (orientation: MapOrientation) => void;
}

/** Recentres on the machine; while the camera follows it, switches between heading up and north up. */
export function CameraButton({
  orientation,
  onOrientationChange,
}: CameraButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { store, setCameraMode } = useParentMap();
  const isFollowing = useStore(store, state => state.cameraMode === 'follow');
  const hasPose = useDriveState(state => state.pose !== null);
  if (!hasPose) {
    return null;
  }
  if (!isFollowing) {
    return (
      <IconButton
        variant="map"
        icon="crosshairs-gps"
        label={t('drive.camera.recentre')}
        onPress={() => setCameraMode('follow')}
      />
    );
  }
  const nextOrientation = orientation === 'headingUp' ? 'northUp' : 'headingUp';
  return (
    <IconButton
      variant="map"
      icon={
        orientation === 'headingUp' ? 'navigation' : 'alpha-n-circle-outline'
      }
      label={t(`drive.camera.${nextOrientation}`)}
      onPress={() => onOrientationChange(nextOrientation)}
    />
  );
}
