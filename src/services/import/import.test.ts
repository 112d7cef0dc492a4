import {
  createNodeDatabaseOpener,
  openTestDatabase,
} from '../../../dev/testing/database';
import {
  buildParcelGeoJson,
  buildTaskData,
  ISOXML_PARTFIELD,
} from '../../../dev/testing/importFixtures';
import { createPickedFile } from '../../../dev/testing/pickedFile';
import {
  buildField,
  buildJob,
  buildJobSnapshot,
  buildPath,
  buildPosition,
  buildTrack,
} from '../../../dev/testing/records';
import { injectStorageFault } from '../../../dev/testing/storageFault';
import { MAX_IMPORT_SIZE_BYTES } from '../../domain/formats/limits';
import { createLocalPlane } from '../../domain/geodesy/localPlane';
import { computeSegmentDistance } from '../../domain/geometry';
import { planRoute } from '../../domain/planner';
import { runTaskSync, TaskAbortedError } from '../../domain/tasks';
import { systemClock as clock } from '../../platform/systemClock';
import { DEFAULT_VEHICLE_PROFILE } from '../paths/pathPreview';
import { listEarlierPaths, readEarlierPath } from './earlierPaths';
import { readImportFiles } from './readImportFiles';
import { saveImport } from './saveImport';

async function readSelection() {
  const { fields, paths } = await readImportFiles([
    createPickedFile('TASKDATA.XML', buildTaskData(ISOXML_PARTFIELD)),
  ]);
  return {
    source: 'TASKDATA.XML',
    oldSpacingM: 0,
    fields,
    paths: paths.map(path => ({ ...path, targetId: path.parentId })),
  };
}

test('no pass of an imported ISOXML field crosses its hole', async () => {
  const database = await openTestDatabase();
  await saveImport({ database, clock }, await readSelection());
  const [field] = await database.fields.list();
  const [path] = await database.paths.listByField(field.id);
  expect(field.areaHa).toBeCloseTo(0.99, 5);
  expect(path).toMatchObject({ mode: 'imported', source: 'TASKDATA.XML' });

  const { route } = runTaskSync(
    planRoute({ field, path, vehicle: DEFAULT_VEHICLE_PROFILE }),
  );
  const holeCentre = createLocalPlane(route.origin).toPoint(
    buildPosition(50, 50),
  );
  const distancesM = route.segments
    .filter(({ kind }) => kind === 'pass')
    .flatMap(({ points }) =>
      points
        .slice(1)
        .map((end, index) =>
          computeSegmentDistance(holeCentre, points[index], end),
        ),
    );
  expect(distancesM.length).toBeGreaterThan(45);
  expect(Math.min(...distancesM)).toBeGreaterThan(4.99);
});

test('a failed save stores nothing', async () => {
  let isStorageFull = false;
  const database = await openTestDatabase({
    openDatabase: injectStorageFault(
      createNodeDatabaseOpener(),
      () => isStorageFull,
    ),
  });
  const selection = await readSelection();
  await expect(
    saveImport(
      { database, clock },
      { ...selection, paths: [{ ...selection.paths[0], name: '' }] },
    ),
  ).rejects.toThrow();
  isStorageFull = true;
  await expect(saveImport({ database, clock }, selection)).rejects.toThrow();
  expect(await database.fields.list()).toEqual([]);
});

test('refuses an oversized file without reading it', async () => {
  const file = {
    name: 'a.csv',
    sizeBytes: MAX_IMPORT_SIZE_BYTES + 1,
    readBytes: jest.fn(),
  };
  await expect(readImportFiles([file])).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('stops parsing when it is cancelled', async () => {
  const controller = new AbortController();
  const pendingRead = readImportFiles(
    [createPickedFile('a.json', buildParcelGeoJson(10_000))],
    undefined,
    {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    },
  );
  await expect(pendingRead).rejects.toThrow(TaskAbortedError);
});

test('offers the path of a past job after that path is deleted', async () => {
  const database = await openTestDatabase();
  const field = buildField();
  const path = buildPath({ fieldId: field.id });
  const jobs = ['2025-04-01T00:00:00.000Z', '2026-04-01T00:00:00.000Z'].map(
    startedAt => ({
      job: buildJob({ pathId: path.id, startedAt }),
      snapshot: buildJobSnapshot(),
      track: buildTrack(0),
    }),
  );
  await database.insertBatch({ fields: [field], paths: [path], jobs });
  await database.paths.delete(path.id);

  const earlierPaths = await listEarlierPaths(database);
  expect(earlierPaths).toMatchObject([
    { name: 'AB line', drivenAt: '2026-04-01T00:00:00.000Z' },
  ]);
  const content = await readEarlierPath(
    { database, sync: { downloadJobs: async () => {} } },
    earlierPaths[0],
  );
  expect(content.paths[0].points).toEqual(path.polyline);
});
