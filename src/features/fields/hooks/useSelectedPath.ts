import type { Field, Path } from '@furrowline/contracts';
import { useMemo, useState } from 'react';
import {
  createPreviewVehicle,
  selectPreviewMachine,
} from '../../../services/paths/pathPreview';
import {
  useRoutePreview,
  type RoutePreview,
} from '../../../shared/fields/useRoutePreview';
import { useMachines } from '../../../shared/hooks/useRecords';

interface PathSelection {
  path: Path | undefined;
  preview: RoutePreview;
  selectPath: (pathId: string) => void;
}

/** Previews one of `paths`, which are newest first. A newly added path takes the selection. */
export function useSelectedPath(
  { boundary, obstacles, entrance }: Field,
  paths: readonly Path[],
): PathSelection {
  const machines = useMachines().data;
  const [selection, setSelection] = useState({ pathId: '', pathCount: 0 });
  const path =
    paths.find(
      ({ id }) =>
        id === selection.pathId && paths.length <= selection.pathCount,
    ) ?? paths.at(0);
  const request = useMemo(() => {
    if (!path || !machines) {
      return null;
    }
    const machine = selectPreviewMachine(machines, path.previewMachineId);
    const vehicle = createPreviewVehicle(machine, path.previewPresetId);
    return { field: { boundary, obstacles, entrance }, path, vehicle };
  }, [boundary, obstacles, entrance, path, machines]);
  return {
    path,
    preview: useRoutePreview(request),
    selectPath: pathId => setSelection({ pathId, pathCount: paths.length }),
  };
}
