import type { Field, Path } from '@furrowline/contracts';
import { useIsFocused } from '@react-navigation/native';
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

/**
 * Previews one of `paths`, which are newest first. A new path replaces the
 * user's selection only after a visit to another screen, such as the editor.
 */
export function useSelectedPath(
  { boundary, obstacles, entrance }: Field,
  paths: readonly Path[],
): PathSelection {
  const machines = useMachines().data;
  const [selection, setSelection] = useState({ pathId: '', maxPathCount: 0 });
  const isFocused = useIsFocused();
  if (!isFocused && selection.maxPathCount === Infinity) {
    setSelection({ ...selection, maxPathCount: paths.length });
  }
  const path =
    paths.find(
      ({ id }) =>
        id === selection.pathId && paths.length <= selection.maxPathCount,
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
    selectPath: pathId => setSelection({ pathId, maxPathCount: Infinity }),
  };
}
