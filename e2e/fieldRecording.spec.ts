import type { Page } from '@playwright/test';
import { sampleLine } from '../dev/testing/fieldShapes';
import { driveThrough } from '../dev/testing/simulatedDriver';
import {
  farmPlane,
  finishRecording,
  getFarmPositions,
  openFieldEditor,
  readFields,
  saveField,
  startRecording,
} from './support/fields';
import {
  expect,
  getButton,
  getText,
  openApp,
  openTab,
  test,
} from './support/fixtures';
import { seedMachine } from './support/machines';

function walkAlong(page: Page, waypoints: string, accuracyM = 3) {
  return page.evaluate(
    positions =>
      positions.forEach(position =>
        window.furrowlineDev.device.setState({ position }),
      ),
    sampleLine(waypoints, 5, farmPlane).map(position => ({
      ...position,
      accuracyM,
    })),
  );
}

test('a driven boundary that overshoots and crosses itself is saved as 0.30 ha', async ({
  page,
}) => {
  await seedMachine(page);
  await openFieldEditor(page);
  await expect(getText(page, 'RTK fixed')).toBeVisible();
  await getButton(page, 'Walk or drive').click();
  await page.getByRole('radio', { name: 'Left' }).click();
  await startRecording(page);
  // Clockwise, 1.2 m inside the edge of a 30 × 100 m field.
  await driveThrough(page, getFarmPositions('0,99.6 27.6,99.6 27.6,2 -3.2,2'));
  await finishRecording(page);
  await getButton(page, 'Undo').click();
  await finishRecording(page);
  await saveField(page);

  await expect(page.getByTestId('field-area')).toHaveText('0.30 ha');
  expect(await readFields(page)).toMatchObject([
    { boundarySource: 'driven', isAccuracyAcknowledged: true },
  ]);
});

test('a walk survives a crash, and its gap is joined only after a question', async ({
  page,
}) => {
  const recordedLength = page.getByTestId('recorded-length');
  await openFieldEditor(page);
  await getButton(page, 'Walk or drive').click();
  await startRecording(page);
  await walkAlong(page, '0,0 0,50 20,50');
  await walkAlong(page, '20,50 20,30', 60);
  await expect(getText(page, 'Waiting for an accurate position')).toBeVisible();
  await walkAlong(page, '20,30 20,0');
  await expect(recordedLength).toHaveText('100 m');

  await openApp(page);
  await openTab(page, 'Fields');
  await getButton(page, 'Continue').click();
  await expect(recordedLength).toHaveText('100 m');
  await walkAlong(page, '20,0');
  await getButton(page, 'Resume').dblclick();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await walkAlong(page, '20,0 0,0');
  await getButton(page, 'Finish').click();
  await expect(page.getByRole('dialog')).toContainText('20 m was not recorded');
  await getButton(page, 'Join').click();
  await saveField(page);

  await getButton(page, 'Back').click();
  await expect(page.getByTestId('field-card')).toContainText('0.10 ha');
  await expect(getButton(page, 'Continue')).toBeHidden();

  await test.step('a discarded recording is not offered', async () => {
    await getButton(page, 'Add field').click();
    await getButton(page, 'Walk or drive').click();
    await startRecording(page);
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();
    await expect(page.getByTestId('field-card')).toBeVisible();
    expect(await readFields(page)).toHaveLength(1);
    await expect(getButton(page, 'Continue')).toBeHidden();
  });
});
