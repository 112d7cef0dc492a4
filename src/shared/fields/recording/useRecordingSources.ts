import { useMemo } from 'react';
import type { MapSource } from '../../../platform/ports/map';
import { listGaps } from '../../../services/recording/recordingState';
import { buildLinesSource, buildPointsSource } from '../../map';
import type { Recording } from './useRecording';

const MAX_TAIL_POINT_COUNT = 200;

/** Returns the line, its dashed gaps and its start. A new point resends only the tail to the map. */
export function useRecordingSources({
  recorder,
  segments,
}: Recording): MapSource[] {
  // Reads the recorder's store while rendering.
  'use no memo';
  const points = segments.at(-1);
  const lastIndex = (points?.length ?? 1) - 1;
  const tailIndex = lastIndex - (lastIndex % MAX_TAIL_POINT_COUNT);
  const tailStart = points?.[tailIndex];
  const settledSources = useMemo(() => {
    const lines = tailStart ? recorder.store.getState().segments : [];
    return [
      buildLinesSource('recording', lines),
      buildLinesSource('recordingGaps', listGaps(lines), 'guide'),
      buildPointsSource(
        'recordingStart',
        lines[0]?.slice(0, 1) ?? [],
        'coverage',
      ),
    ];
  }, [recorder, tailStart]);
  const tailSource = useMemo(
    () => buildLinesSource('recordingTail', [points?.slice(tailIndex) ?? []]),
    [points, tailIndex],
  );
  return [tailSource, ...settledSources];
}
