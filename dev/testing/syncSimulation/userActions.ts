import type {
  BaseRecord,
  Field,
  Job,
  LatLon,
  Path,
} from '@furrowline/contracts';
import { DuplicateMachineNameError } from '../../../src/services/database/errors';
import {
  buildField,
  buildJob,
  buildJobSnapshot,
  buildMachine,
  buildPath,
  buildRectangle,
  buildWorkPreset,
} from '../records';
import { recordTrackPoints, type SyncDevice } from '../syncDevice';

/** What the users did, recorded independently of the code under test. */
export interface ExpectedState {
  machineIds: string[];
  presets: { id: string; machineId: string }[];
  /** The id of the record that each geometry was saved in, until a user replaces or deletes it. */
  recordIdByGeometry: Map<string, string>;
  jobs: Map<
    string,
    { pointCount: number; geometry: string; endedAt: string | null }
  >;
  deletedIds: Set<string>;
}

export interface ActionContext extends Pick<SyncDevice, 'database'> {
  deviceId: string;
  expected: ExpectedState;
  /** Selects the record or the name that the action applies to. */
  choice: number;
  /** Differs for each action of a history. */
  serialNumber: number;
}

const MACHINE_NAMES = ['Kubota', 'ＫＵＢＯＴＡ', 'Yanmar', 'Iseki'];

export function getGeometryKey(record: Pick<Field, 'boundary'> | Path): string {
  return JSON.stringify(
    'boundary' in record ? record.boundary : record.sourcePoints,
  );
}

function buildGeometry({ serialNumber }: ActionContext): LatLon[] {
  return buildRectangle(30, 101 + serialNumber);
}

function chooseElement<T>(
  { choice }: ActionContext,
  elements: T[],
): T | undefined {
  return elements[choice % elements.length];
}

function expectGeometry(
  { expected }: ActionContext,
  record: Field | Path,
): void {
  expected.recordIdByGeometry.set(getGeometryKey(record), record.id);
}

function releaseGeometry(
  { expected }: ActionContext,
  record: Field | Path,
): void {
  expected.recordIdByGeometry.delete(getGeometryKey(record));
}

function ignoreDuplicateName(error: unknown): void {
  if (!(error instanceof DuplicateMachineNameError)) {
    throw error;
  }
}

type Action = (context: ActionContext) => Promise<unknown>;
type ActionFactory<T> = (
  apply: (context: ActionContext, record: T) => Promise<unknown>,
) => Action;

/** Returns a factory of actions that apply to one of the listed records, if there is any. */
function createActionFactory<T extends BaseRecord>(
  listRecords: (context: ActionContext) => Promise<T[]>,
): ActionFactory<T> {
  return apply => async context => {
    const record = chooseElement(context, await listRecords(context));
    return record && apply(context, record);
  };
}

const createMachineAction = createActionFactory(({ database }) =>
  database.machines.list(),
);
const createFieldAction = createActionFactory(({ database }) =>
  database.fields.list(),
);
const createPathAction = createActionFactory(({ database }) =>
  database.paths.list(),
);
const createJobAction = createActionFactory(({ database }) =>
  database.jobs.list(),
);
const createRunningJobAction = createActionFactory<Job>(
  async ({ database, deviceId }) =>
    (await database.jobs.listUnfinished()).filter(
      job => job.deviceId === deviceId,
    ),
);

export const USER_ACTIONS = {
  addMachine: context =>
    context.database.machines
      .create(buildMachine({ name: chooseElement(context, MACHINE_NAMES) }))
      .then(
        ({ id }) => context.expected.machineIds.push(id),
        ignoreDuplicateName,
      ),
  renameMachine: createMachineAction(({ database, serialNumber }, { id }) =>
    database.machines
      .update(id, { name: MACHINE_NAMES[serialNumber % MACHINE_NAMES.length] })
      .catch(ignoreDuplicateName),
  ),
  addPreset: createMachineAction(({ database, expected }, { id, presets }) => {
    const preset = buildWorkPreset();
    expected.presets.push({ id: preset.id, machineId: id });
    return database.machines.update(id, { presets: [...presets, preset] });
  }),
  deleteMachine: createMachineAction(({ database, expected }, { id }) => {
    expected.deletedIds.add(id);
    return database.machines.delete(id);
  }),

  async addField(context) {
    const field = buildField({ boundary: buildGeometry(context) });
    expectGeometry(context, await context.database.fields.create(field));
  },
  renameField: createFieldAction(({ database, serialNumber }, { id }) =>
    database.fields.update(id, { name: `Field ${serialNumber}` }),
  ),
  editBoundary: createFieldAction(async (context, field) => {
    const changes = { boundary: buildGeometry(context) };
    releaseGeometry(context, field);
    expectGeometry(
      context,
      await context.database.fields.update(field.id, changes),
    );
  }),
  deleteField: createFieldAction(async (context, field) => {
    const { database, expected } = context;
    for (const record of [
      field,
      ...(await database.paths.listByField(field.id)),
    ]) {
      releaseGeometry(context, record);
      expected.deletedIds.add(record.id);
    }
    await database.fields.delete(field.id);
  }),

  addPath: createFieldAction(async (context, { id }) => {
    const path = buildPath({
      fieldId: id,
      sourcePoints: buildGeometry(context),
    });
    expectGeometry(context, await context.database.paths.create(path));
  }),
  editPath: createPathAction(async (context, path) => {
    const changes = { sourcePoints: buildGeometry(context) };
    releaseGeometry(context, path);
    expectGeometry(
      context,
      await context.database.paths.update(path.id, changes),
    );
  }),

  startJob: createPathAction(async (context, { id: pathId, fieldId }) => {
    const { database, deviceId, expected, serialNumber } = context;
    const snapshot = buildJobSnapshot();
    const job = buildJob({
      machineId: expected.machineIds[0],
      fieldId,
      pathId,
      deviceId,
      state: 'running',
      endedAt: null,
      startedAt: new Date(serialNumber).toISOString(),
    });
    await database.jobs.create(job, snapshot);
    await recordTrackPoints(database, job.id, 2);
    expected.jobs.set(job.id, {
      pointCount: 2,
      endedAt: null,
      geometry: getGeometryKey(snapshot.field),
    });
  }),
  recordPoints: createRunningJobAction(({ database, expected }, { id }) => {
    expected.jobs.get(id)!.pointCount += 3;
    return recordTrackPoints(database, id, 3);
  }),
  replanJob: createRunningJobAction((context, { id }) => {
    const field = {
      boundary: buildGeometry(context),
      obstacles: [],
      entrance: null,
    };
    context.expected.jobs.get(id)!.geometry = getGeometryKey(field);
    return context.database.jobs.replaceSnapshot(
      id,
      buildJobSnapshot({ field }),
    );
  }),
  stopJob: createRunningJobAction(
    ({ database, expected }, { id, startedAt }) => {
      expected.jobs.get(id)!.endedAt = startedAt;
      return database.jobs.update(id, { state: 'stopped', endedAt: startedAt });
    },
  ),
  editNote: createJobAction(({ database, serialNumber }, { id }) =>
    database.jobs.update(id, { note: `Note ${serialNumber}` }),
  ),
  deleteJob: createJobAction(async ({ database, expected }, { id, state }) => {
    if (state === 'stopped') {
      expected.deletedIds.add(id);
      await database.jobs.delete(id);
    }
  }),
} satisfies Record<string, Action>;
