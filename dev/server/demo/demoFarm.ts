import {
  DEFAULT_PATH_OPTIONS,
  type BaseRecord,
  type Field,
  type LatLon,
  type Machine,
  type Path,
} from '@furrowline/contracts';
import { createLocalPlane } from '../../../src/domain/geodesy/localPlane';
import {
  computePathPreview,
  createPreviewVehicle,
} from '../../../src/services/paths/pathPreview';
import { TERMINAL_DEFINITIONS } from '../../simulator/terminalDefinitions';
import { buildField, buildPath } from '../../testing/records';
import { createCalibratedMachine } from '../../testing/terminalFixture';

/** East and north of the simulated tractor, which is parked facing north. */
type OffsetM = [eastM: number, northM: number];

const farmPlane = createLocalPlane(TERMINAL_DEFINITIONS[0].pose);

function convertOffset([x, y]: OffsetM): LatLon {
  return farmPlane.toLatLon({ x, y });
}

function createRing(...offsets: OffsetM[]): LatLon[] {
  return offsets.map(convertOffset);
}

/** Returns a fixed id, and a creation time that orders records by `recordNumber`. */
export function createBaseRecord(recordNumber: number): BaseRecord {
  return {
    id: `de300000-0000-4000-8001-${String(recordNumber).padStart(12, '0')}`,
    createdAt: new Date(Date.UTC(2026, 3, 20, 0, recordNumber)).toISOString(),
    deletedAt: null,
  };
}

const MACHINE: Machine = {
  ...createCalibratedMachine(),
  ...createBaseRecord(1),
  name: 'Red tractor',
  presets: [
    {
      id: createBaseRecord(2).id,
      name: 'Puddling harrow',
      workType: 'puddling',
      implementWidthM: 3.4,
      overlapM: 0.1,
      rearOverhangM: 1.4,
      allowReverse: true,
    },
  ],
};

const HOME_PADDY = buildField({
  ...createBaseRecord(10),
  name: 'Home paddy',
  boundary: createRing([-3, -8], [24.6, -8], [24.6, 62], [-3, 62]),
});

const PYLON_PADDY = buildField({
  ...createBaseRecord(11),
  name: 'Pylon paddy',
  boundary: createRing([26, -8], [86, -8], [86, 92], [26, 92]),
  obstacles: [createRing([54, 44], [59, 44], [59, 49], [54, 49])],
  entrance: convertOffset([30, -8]),
});

const RIVER_PADDY = buildField({
  ...createBaseRecord(12),
  name: 'River paddy',
  boundary: createRing([-58, -8], [-8, -8], [-8, 84], [-36, 72], [-58, 48]),
  entrance: convertOffset([-12, -8]),
});

async function createPath(
  recordNumber: number,
  field: Field,
  attributes: Partial<Path>,
): Promise<Path> {
  const path = buildPath({
    ...createBaseRecord(recordNumber),
    fieldId: field.id,
    previewMachineId: MACHINE.id,
    pointA: null,
    pointB: null,
    ...attributes,
  });
  const vehicle = createPreviewVehicle(MACHINE, null);
  return { ...path, ...(await computePathPreview({ field, path, vehicle })) };
}

export interface DemoFarm {
  machines: Machine[];
  fields: Field[];
  paths: Path[];
}

/** Returns a farm whose calibrated tractor stands at point A of its first path. */
export async function createDemoFarm(): Promise<DemoFarm> {
  return {
    machines: [MACHINE],
    fields: [HOME_PADDY, PYLON_PADDY, RIVER_PADDY],
    paths: await Promise.all([
      createPath(20, HOME_PADDY, {
        name: 'North–south AB',
        pointA: convertOffset([0, 0]),
        pointB: convertOffset([0, 54]),
        options: { ...DEFAULT_PATH_OPTIONS, automaticTurns: true },
      }),
      createPath(21, PYLON_PADDY, { name: 'Round the pylon', mode: 'auto' }),
      createPath(22, RIVER_PADDY, { name: 'Whole field', mode: 'auto' }),
    ]),
  };
}
