import {
  DEFAULT_PATH_OPTIONS,
  pathSchema,
  type Field,
  type LatLon,
  type Path,
} from '@furrowline/contracts';
import { v4 as generateUuid } from 'uuid';
import { computeFieldAreaHa } from '../../domain/boundary/fieldRings';
import { normalizeName } from '../../domain/formats/names';
import type { TargetField } from '../../domain/formats/placement/importSelection';
import { shiftLine } from '../../domain/formats/placement/shiftLine';
import type { ImportedField, ImportedPath } from '../../domain/formats/types';
import { computeSpacingM } from '../../domain/planner';
import type { Clock } from '../../platform/ports/common';
import type { AccountDatabase } from '../database/AccountDatabase';
import { createPreviewVehicle } from '../paths/pathPreview';

const MAX_SOURCE_LENGTH = pathSchema.shape.source.unwrap().maxLength!;

interface ImportSelection {
  /** Origin of the items, such as a file name. */
  source: string;
  fields: ImportedField[];
  paths: (ImportedPath & { targetId: TargetField['id'] })[];
  /** The pass spacing that lines on a swath edge were driven with. */
  oldSpacingM: number;
}

/** Returns the line that the machine's centre follows. */
export function getCentreLine(
  { points, swathEdge }: ImportedPath,
  oldSpacingM: number,
): LatLon[] {
  return swathEdge
    ? shiftLine(points, oldSpacingM / 2 + swathEdge.lateralOffsetM)
    : points;
}

/** Stores every item of `selection` in one transaction, or none. */
export async function saveImport(
  { database, clock }: { database: AccountDatabase; clock: Clock },
  selection: ImportSelection,
): Promise<{ fields: Field[]; paths: Path[] }> {
  const [machine] = await database.machines.list();
  const timestamps = {
    createdAt: new Date(clock.getWallTimeMs()).toISOString(),
    deletedAt: null,
  };
  const fieldIds = new Map(
    selection.fields.map(({ id }) => [id, generateUuid()]),
  );
  const fields = selection.fields.map(
    (field): Field => ({
      ...timestamps,
      id: fieldIds.get(field.id)!,
      name: field.name,
      boundary: field.boundary,
      obstacles: field.obstacles,
      entrance: field.entrance,
      areaHa: computeFieldAreaHa(field),
      boundarySource: 'imported',
      isAccuracyAcknowledged: false,
    }),
  );
  const paths = selection.paths.map((path): Path => {
    const { name, targetId, replayAsRecorded } = path;
    const points = getCentreLine(path, selection.oldSpacingM);
    return {
      ...timestamps,
      id: generateUuid(),
      fieldId:
        typeof targetId === 'string' ? targetId : fieldIds.get(targetId)!,
      name,
      mode: 'imported',
      pointA: points[0],
      pointB: points[points.length - 1],
      headingDeg: null,
      lengthM: null,
      sourcePoints: points,
      polyline: points,
      options: { ...DEFAULT_PATH_OPTIONS, replayAsRecorded },
      spacingM: computeSpacingM(createPreviewVehicle(machine, null)),
      previewMachineId: machine?.id ?? null,
      previewPresetId: null,
      source: normalizeName(selection.source, MAX_SOURCE_LENGTH),
    };
  });
  await database.insertBatch({ fields, paths });
  return { fields, paths };
}
