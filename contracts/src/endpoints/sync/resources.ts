import { fieldSchema, type Field } from '../../records/field';
import { jobSchema, type Job } from '../../records/job';
import { machineSchema, type Machine } from '../../records/machine';
import {
  pathDefinitionSchema,
  pathSchema,
  type Path,
} from '../../records/path';

/** The synchronised record types. A record refers only to types that precede its own. */
export const RESOURCES = ['machines', 'fields', 'paths', 'jobs'] as const;
export type Resource = (typeof RESOURCES)[number];

export interface RecordByResource {
  machines: Machine;
  fields: Field;
  paths: Path;
  jobs: Job;
}
export type AccountRecord = RecordByResource[Resource];

export const RECORD_SCHEMAS = {
  machines: machineSchema,
  fields: fieldSchema,
  paths: pathSchema,
  jobs: jobSchema,
};

/** Upper bound on the JSON text of one record or job snapshot, in UTF-16 code units. */
export const MAX_RECORD_LENGTH = 60_000_000;

/** The attribute group whose concurrent edits are both kept. */
export const GEOMETRY_GROUP = 'geometry';

/** The attribute group of a job's state and totals. */
export const PROGRESS_GROUP = 'progress';

/** The attributes of `GEOMETRY_GROUP` that the user supplies. The others are derived from them. */
export const GEOMETRY_ATTRIBUTES: Record<Resource, string[]> = {
  machines: [],
  fields: ['boundary', 'obstacles'],
  paths: Object.keys(pathDefinitionSchema.shape),
  jobs: [],
};

/** Attributes that are valid only together. Every other attribute is a group of its own. */
const ATTRIBUTE_GROUPS: Record<Resource, Record<string, string[]>> = {
  machines: {
    // A calibration holds only for the terminal and antenna position that it was measured with.
    calibration: [
      'calibrated',
      'calibration',
      'terminalId',
      'antennaOffsetXM',
      'antennaOffsetYM',
      'antennaOffsetZM',
    ],
  },
  fields: {
    [GEOMETRY_GROUP]: [
      ...GEOMETRY_ATTRIBUTES.fields,
      'areaHa',
      'boundarySource',
    ],
  },
  paths: {
    [GEOMETRY_GROUP]: [
      ...GEOMETRY_ATTRIBUTES.paths,
      'polyline',
      'spacingM',
      'previewMachineId',
      'previewPresetId',
    ],
  },
  jobs: {
    [PROGRESS_GROUP]: [
      'state',
      'endedAt',
      'distanceWorkedM',
      'areaHa',
      'avgErrorCm',
      'durationMs',
      'trackPointCount',
    ],
  },
};

const GROUP_BY_ATTRIBUTE = new Map(
  RESOURCES.flatMap(resource =>
    Object.entries(ATTRIBUTE_GROUPS[resource]).flatMap(([group, attributes]) =>
      attributes.map((attribute): [string, string] => [
        `${resource}.${attribute}`,
        group,
      ]),
    ),
  ),
);

/** Returns the name of the group that `attribute` is versioned and merged with. */
export function getAttributeGroup(
  resource: Resource,
  attribute: string,
): string {
  return GROUP_BY_ATTRIBUTE.get(`${resource}.${attribute}`) ?? attribute;
}

/** Returns `record` as deleted. A path drops its points, which nothing reads again. */
export function createTombstone<T extends AccountRecord>(
  record: T,
  deletedAt: string,
): T {
  return 'polyline' in record
    ? { ...record, deletedAt, polyline: [], sourcePoints: [] }
    : { ...record, deletedAt };
}
