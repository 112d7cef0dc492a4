import { randomUUID } from 'node:crypto';
import { buildFarm, engageSteering } from './drive';
import { getFarmPosition, openPathEditor } from './fields';
import { chooseFiles } from './files';
import {
  expect,
  getButton,
  getText,
  getTextbox,
  openTab,
  setDeviceState,
} from './fixtures';
import { buildFarmJob } from './history';
import { pressRow } from './machines';
import { seedRecords } from './seed';

/** Names of the maximum length, 40 characters. */
export const LONG_NAMES = {
  machine: 'The big red tractor with the wide rotary',
  preset: 'Puddling harrow with the folding wings 2',
  field: '北村の用水路沿いにある三枚続きの田んぼ東'.repeat(2),
  path: '농로 쪽 입구에서 시작해 배수로를 따라가는 남북 방향의 긴 기준선 두번째',
};

export function seedLongNamedFarm(page) {
  const preset = {
    id: randomUUID(),
    name: LONG_NAMES.preset,
    workType: 'puddling',
    implementWidthM: 3.4,
    overlapM: 0.1,
    rearOverhangM: 1.4,
    allowReverse: true,
  };
  const farm = buildFarm({
    lengthM: 400,
    machine: { name: LONG_NAMES.machine, presets: [preset] },
    field: { name: LONG_NAMES.field },
    path: { name: LONG_NAMES.path },
  });
  const job = buildFarmJob(farm, {
    pathName: LONG_NAMES.path,
    workType: 'fertilizing',
    distanceWorkedM: 48_250,
    areaHa: 12.34,
    durationMs: 41_700_000,
  });
  return seedRecords(page, { ...farm, jobs: [job] });
}

function press(page, name) {
  return getButton(page, name).last().click();
}

// A tour starts on any tab of `seedLongNamedFarm`, and awaits `inspect(name)` on each screen.

async function tourMachines(page, inspect) {
  await openTab(page, 'Machines');
  await expect(getText(page, LONG_NAMES.machine)).toBeVisible();
  await inspect('machine list');
  await pressRow(page, LONG_NAMES.machine);
  await expect(getText(page, 'Work results')).toBeVisible();
  await inspect('machine');
  for (const [name, rowText] of [
    ['machine editor', 'Edit machine'],
    ['control settings', 'Vehicle control settings'],
    ['work preset', LONG_NAMES.preset],
  ]) {
    await pressRow(page, rowText);
    await expect(getButton(page, 'Save')).toBeVisible();
    await inspect(name);
    await press(page, 'Back');
  }
  await pressRow(page, 'Calibration');
  await expect(page.getByTestId('live-wheel-angle')).toContainText('°');
  await inspect('calibration');
  await press(page, 'Back');
  await press(page, 'Delete machine');
  await inspect('machine deletion');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await press(page, 'Add machine');
  await expect(getText(page, 'FL-1001').last()).toBeVisible();
  await inspect('pairing');
  await press(page, 'Back');
}

async function tourFields(page, inspect) {
  await openTab(page, 'Fields');
  await expect(page.getByTestId('field-card')).toBeVisible();
  await inspect('field list');
  await press(page, 'Add field');
  await expect(getButton(page, 'Walk or drive')).toBeVisible();
  await inspect('field editor');
  await press(page, 'Walk or drive');
  await inspect('recording set-up');
  await press(page, 'Close');
  await press(page, 'Back');
  await page.getByTestId('field-card').click();
  await expect(page.getByTestId('pass-count')).toBeVisible();
  await inspect('field');
  await openPathEditor(page, 'A+');
  await inspect('A+ path');
  await press(page, 'Back');
  await press(page, 'Add path');
  await inspect('path modes');
  await pressRow(page, 'Auto-generate');
  await expect(getButton(page, 'Save')).toBeEnabled();
  await inspect('generated path');
  await press(page, 'Back');
  await press(page, 'Back');
}

async function tourImport(page, inspect) {
  await openTab(page, 'Fields');
  await press(page, 'Import');
  await expect(getButton(page, 'Choose files')).toBeVisible();
  await inspect('import');
  const rows = [0, 50].map(northM => {
    const { lat, lon } = getFarmPosition(3, northM);
    return `${lat},${lon}`;
  });
  await chooseFiles(page, { 'Line.csv': ['lat,lon', ...rows].join('\n') });
  await expect(getButton(page, 'Choose files')).toBeHidden();
  await inspect('import preview');
}

async function tourHistory(page, inspect) {
  await openTab(page, 'History');
  await expect(page.getByTestId('job-card')).toBeVisible();
  await inspect('history');
  await pressRow(page, 'Date: ');
  await inspect('periods');
  await pressRow(page, 'Range');
  await page
    .getByRole('button', { name: /^\w+ 28 / })
    .last()
    .click();
  await inspect('calendar');
  await press(page, 'Close');
  await page.getByTestId('job-card').click();
  await expect(getText(page, 'Error by pass')).toBeVisible();
  await inspect('job');
  await getTextbox(page, 'Note').fill('Wet corner');
  await press(page, 'Back');
  await inspect('discard question');
  await press(page, 'Discard');
}

async function tourSupport(page, inspect) {
  await openTab(page, 'Support');
  await expect(page.getByRole('button', { name: /^Call/ })).not.toHaveCount(0);
  await inspect('dealers');
  await getText(page, 'Manuals').click();
  await inspect('manuals');
}

async function tourSettings(page, inspect) {
  await press(page, 'Settings');
  await inspect('settings');
  for (const name of [
    'Sync',
    'Offline maps',
    'Restore backup',
    'Delete account',
  ]) {
    await pressRow(page, name);
    await expect(page.getByRole('heading', { name }).first()).toBeVisible();
    await inspect(name);
    await press(page, 'Back');
  }
  await press(page, 'Back');
}

async function tourDrive(page, inspect) {
  await openTab(page, 'Drive');
  await expect(getButton(page, 'Start')).toBeEnabled();
  await inspect('job selection');
  await engageSteering(page);
  await inspect('running job');
  await press(page, 'Pause');
  await setDeviceState(page, { batteryPercent: 18 });
  await inspect('paused job');
  if (await getButton(page, 'Adjust').isVisible()) {
    await press(page, 'Adjust');
    await inspect('nudge');
    await press(page, 'Passes');
    await inspect('pass controls');
  }
  await press(page, 'Stop');
  await expect(getButton(page, 'View job')).toBeVisible();
  await inspect('job summary');
}

export const SCREEN_TOURS = [
  tourMachines,
  tourFields,
  tourHistory,
  tourSupport,
  tourSettings,
  tourDrive,
  tourImport,
];
