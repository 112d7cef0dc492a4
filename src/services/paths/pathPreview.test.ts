import { openTestDatabase } from '../../../dev/testing/database';
import {
  buildField,
  buildMachine,
  buildPath,
  buildPosition,
  buildRectangle,
} from '../../../dev/testing/records';
import type { AccountDatabase } from '../database/AccountDatabase';
import { refreshPathPreviews } from './pathPreview';

let database: AccountDatabase;
const field = buildField({ boundary: buildRectangle(60, 100) });
const fieldId = field.id;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.insertBatch({ fields: [field] });
});
afterEach(() => database.close());

test('a generated path fills the new boundary, for the machine that it was previewed for', async () => {
  const machines = [
    buildMachine(),
    buildMachine({ name: 'Wide', implementWidthM: 4 }),
  ];
  const path = buildPath({
    fieldId,
    mode: 'auto',
    previewMachineId: machines[1].id,
  });
  await database.insertBatch({ machines, paths: [path] });
  await refreshPathPreviews(database, fieldId);

  const [{ polyline, spacingM }] = await database.paths.list();
  expect(spacingM).toBe(4);
  expect(Math.max(...polyline.map(({ lon }) => lon))).toBeGreaterThan(
    buildPosition(55, 0).lon,
  );
});

test('a rectangle that no longer fits keeps its corners and loses its route', async () => {
  const sourcePoints = buildRectangle(80, 50);
  await database.insertBatch({
    paths: [buildPath({ fieldId, mode: 'rectangle', sourcePoints })],
  });
  await refreshPathPreviews(database, fieldId);
  expect(await database.paths.list()).toMatchObject([
    { sourcePoints, polyline: [], spacingM: 2 },
  ]);
});

test('a path that is edited during planning keeps its newer preview', async () => {
  const path = buildPath({ fieldId });
  const pointB = buildPosition(50, 90);
  const changes = { pointB, polyline: [path.pointA!, pointB] };
  await database.insertBatch({ paths: [path] });
  jest.spyOn(database.paths, 'get').mockImplementationOnce(async () => {
    await database.paths.update(path.id, changes);
    return path;
  });
  await refreshPathPreviews(database, fieldId);
  expect(await database.paths.list()).toMatchObject([changes]);
});
