import type {
  Field,
  Machine,
  Path,
  VehicleProfile,
} from '@furrowline/contracts';
import {
  computeSpacingM,
  createVehicleProfile,
  DEFAULT_REAR_OVERHANG_M,
  PlanningError,
  planRoute,
  type PlanRequest,
} from '../../domain/planner';
import { runTask } from '../../domain/tasks';
import type { AccountDatabase } from '../database/AccountDatabase';

/** A compact tractor with a rotary tiller, for previews on an account without a machine. */
export const DEFAULT_VEHICLE_PROFILE: VehicleProfile = {
  implementWidthM: 2,
  overlapM: 0,
  turnRadiusM: 3.5,
  frontOverhangM: 2.5,
  rearOverhangM: DEFAULT_REAR_OVERHANG_M,
  allowReverse: false,
  maxSpeedKmh: 5,
};

export function createPreviewVehicle(
  machine: Machine | null | undefined,
  presetId: string | null,
): VehicleProfile {
  if (!machine) {
    return DEFAULT_VEHICLE_PROFILE;
  }
  const preset = machine.presets.find(({ id }) => id === presetId);
  return createVehicleProfile(machine, preset ?? null);
}

/** Returns the machine that `machineId` names, or else the account's first. */
export function selectPreviewMachine(
  machines: readonly Machine[],
  machineId: string | null | undefined,
): Machine | undefined {
  return machines.find(({ id }) => id === machineId) ?? machines[0];
}

/**
 * Returns the preview attributes of a path. Where no route exists, a recorded
 * or imported line stands for itself and a generated path has no polyline.
 */
export async function computePathPreview(
  request: PlanRequest,
): Promise<Pick<Path, 'polyline' | 'spacingM'>> {
  try {
    const { polyline, spacingM } = await runTask(planRoute(request));
    return { polyline, spacingM };
  } catch (error) {
    if (!(error instanceof PlanningError)) {
      throw error;
    }
    const { mode, pointA, pointB, sourcePoints } = request.path;
    const line =
      sourcePoints.length === 0 && pointA && pointB
        ? [pointA, pointB]
        : sourcePoints;
    return {
      polyline: mode === 'rectangle' ? [] : line,
      spacingM: computeSpacingM(request.vehicle),
    };
  }
}

type PreviewInputs = [Field | null, Path | null];

function serializeInputs([field, path]: PreviewInputs): string {
  return JSON.stringify([
    field?.boundary,
    field?.obstacles,
    field?.entrance,
    { ...path, name: null, polyline: null },
  ]);
}

/** Replans every path of `fieldId`. A result whose inputs were edited meanwhile is dropped. */
export async function refreshPathPreviews(
  database: AccountDatabase,
  fieldId: string,
): Promise<void> {
  const machines = await database.machines.list();
  for (const { id } of await database.paths.listByField(fieldId)) {
    const readInputs = (): Promise<PreviewInputs> =>
      Promise.all([database.fields.get(fieldId), database.paths.get(id)]);
    const inputs = await readInputs();
    const [field, path] = inputs;
    if (!field || path?.deletedAt !== null) {
      continue;
    }
    const machine = selectPreviewMachine(machines, path.previewMachineId);
    const preview = await computePathPreview({
      field,
      path,
      vehicle: createPreviewVehicle(machine, path.previewPresetId),
    });
    if (serializeInputs(await readInputs()) === serializeInputs(inputs)) {
      await database.paths.update(id, {
        ...preview,
        previewMachineId: machine?.id ?? null,
      });
    }
  }
}
