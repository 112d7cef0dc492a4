import type { Field, LatLon, Path } from '@furrowline/contracts';
import { useMemo, useState } from 'react';
import { isReplayedPath } from '../../../domain/planner/pathKinds';
import {
  computePassHeadingDeg,
  findLongestSide,
  findNearestSide,
  type Edge,
} from '../state/edgeHeadings';

export type PassAngleSource = 'planner' | 'side' | 'typed' | 'line';

export interface PassAngle {
  source: PassAngleSource;
  /** Null lets the planner choose; undefined means that the input is incomplete. */
  headingDeg: number | null | undefined;
  /** The side or saved line that the passes follow. */
  edge: Edge | undefined;
  /** The field's saved paths that have a direction. */
  lines: Path[];
  lineId: string | undefined;
  setSource: (source: PassAngleSource) => void;
  selectSide: (position: LatLon) => void;
  selectLine: (pathId: string) => void;
}

export function usePassAngle(
  field: Field,
  paths: readonly Path[],
  initialSource: PassAngleSource,
  typedHeadingDeg: number | undefined,
): PassAngle {
  const [source, setSource] = useState(initialSource);
  const [side, setSide] = useState(() => findLongestSide(field.boundary));
  const [lineId, selectLine] = useState<string>();
  const lines = paths.filter(
    path => path.pointA && path.pointB && !isReplayedPath(path),
  );
  const line = lines.find(({ id }) => id === lineId) ?? lines.at(-1);
  const lineEdge = useMemo(
    (): Edge | undefined => line && [line.pointA!, line.pointB!],
    [line],
  );
  const edge = { planner: undefined, typed: undefined, side, line: lineEdge }[
    source
  ];
  const enteredHeadingDeg =
    source === 'typed' ? typedHeadingDeg : edge && computePassHeadingDeg(edge);
  return {
    source,
    headingDeg: source === 'planner' ? null : enteredHeadingDeg,
    edge,
    lines,
    lineId: line?.id,
    setSource,
    selectSide: position => setSide(findNearestSide(field.boundary, position)),
    selectLine,
  };
}
