import type { Job } from '@furrowline/contracts';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  computePassErrors,
  type PassError,
} from '../../../domain/history/passErrors';
import { computeSpacingM } from '../../../domain/planner';
import { useServices } from '../../../shared/context/services';
import { useDatabaseQuery } from '../../../shared/hooks/useRecords';
import {
  buildFieldSource,
  buildRouteSource,
  buildTrackSource,
  type MapScreenProps,
} from '../../../shared/map';
import { useJobDownload } from '../../../shared/sync/useJobDownload';

interface JobContent {
  scene: MapScreenProps['scene'];
  passErrors: PassError[];
  /** `uploading`: the device that recorded the job has not sent all of it. */
  status: 'complete' | 'loading' | 'failed' | 'uploading';
  reload: () => void;
}

/** Loads the snapshot and track of `job`, from the backend where another device recorded it. */
export function useJobContent({
  id,
  outline,
  trackPointCount,
  implementWidthM,
}: Job): JobContent {
  const { database } = useServices();
  const download = useJobDownload(id);
  const snapshotQuery = useDatabaseQuery(
    ['snapshots', 'value', id],
    ({ jobs }) => jobs.getSnapshot(id),
  );
  const trackQuery = useQuery({
    queryKey: ['tracks', 'value', id, trackPointCount],
    async queryFn() {
      const track = await database.tracks.readTrack(id);
      return {
        pointCount: track.pointCount,
        source: buildTrackSource(track, implementWidthM),
        passErrors: computePassErrors(track),
      };
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const snapshot = snapshotQuery.data;
  const planSources = useMemo(
    () =>
      snapshot && [
        buildFieldSource(snapshot.field),
        buildRouteSource(snapshot.route, {
          spacingM: computeSpacingM(snapshot.vehicle),
          isFaint: true,
        }),
      ],
    [snapshot],
  );
  const outlineSource = useMemo(
    () => buildFieldSource({ boundary: outline }),
    [outline],
  );
  const queries = [download, snapshotQuery, trackQuery];

  function getStatus(): JobContent['status'] {
    if (
      snapshot &&
      trackQuery.data &&
      trackQuery.data.pointCount >= trackPointCount
    ) {
      return 'complete';
    }
    if (queries.some(query => query.isFetching)) {
      return 'loading';
    }
    return queries.some(query => query.isError) ? 'failed' : 'uploading';
  }

  return {
    scene: [...(planSources ?? [outlineSource]), trackQuery.data?.source],
    passErrors: trackQuery.data?.passErrors ?? [],
    status: getStatus(),
    reload: () => queries.forEach(query => query.refetch()),
  };
}
