import { useEffect, useMemo } from 'react';
import { useServices } from '../../../shared/context/services';
import {
  buildTrackSource,
  createLiveTrackBuilder,
  useParentMap,
} from '../../../shared/map';
import { useDriveState } from './useDriveState';

/** Paints the job's track and coverage, over those of the jobs that it continues. */
export function useLiveTrack(isEnabled: boolean): void {
  const { jobController, driveStore } = useServices();
  const { setLiveScene } = useParentMap();
  const job = useDriveState(state => state.job);

  const buildScene = useMemo(() => {
    if (!job) {
      return () => [];
    }
    const widthM = job.snapshot.vehicle.implementWidthM;
    const buildLiveTrack = createLiveTrackBuilder(widthM);
    const inheritedSources = jobController
      .getTracks()
      .slice(0, -1)
      .map((track, index) =>
        buildTrackSource(track, track.implementWidthM, `inherited${index}`),
      );
    return () => [
      ...inheritedSources,
      ...jobController.getTracks().slice(-1).flatMap(buildLiveTrack),
    ];
  }, [job, jobController]);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    setLiveScene(buildScene());
    return driveStore.store.subscribe((state, previous) => {
      if (state.job === job && state.progress !== previous.progress) {
        setLiveScene(buildScene());
      }
    });
  }, [isEnabled, job, buildScene, driveStore, setLiveScene]);
}
