import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildTaskData, ISOXML_PARTFIELD } from '../testing/importFixtures';
import { buildPosition } from '../testing/records';

function inspectDirectory(fileName, text) {
  const directory = mkdtempSync(path.join(tmpdir(), 'furrowline-import-'));
  writeFileSync(path.join(directory, fileName), text);
  const scriptPath = path.join(__dirname, 'inspectImport.ts');
  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', scriptPath, directory],
    { encoding: 'utf8' },
  );
  rmSync(directory, { recursive: true });
  return result;
}

test('prints the fields and paths of a directory', () => {
  expect(
    JSON.parse(
      inspectDirectory('TASKDATA.XML', buildTaskData(ISOXML_PARTFIELD)).stdout,
    ),
  ).toEqual({
    fields: [{ name: 'Square', areaM2: 9900, obstacleCount: 1 }],
    paths: [
      {
        name: 'Centre line',
        pointCount: 2,
        lengthM: 25,
        firstPoint: buildPosition(50, 5),
      },
    ],
    skipped: [],
  });
});

test('exits with 1 and the English message for an invalid row', () => {
  expect(inspectDirectory('a.csv', '43.1,141.1\n43.2,')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'a.csv: Row 2: The longitude is missing.\n',
  });
});
