import { readFile } from 'node:fs/promises';
import type { FileContents } from '../../dev/testing/importFixtures';
import { openField } from './fields';
import { getButton, openTab } from './fixtures';

/** Opens the Import screen from any tab: for the field `fieldName`, or for the whole account. */
export async function openImport(page, fieldName?: string) {
  if (fieldName) {
    await openField(page, fieldName);
    await getButton(page, 'Add path').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Import/ })
      .click();
  } else {
    await openTab(page, 'Fields');
    await page.getByRole('button', { name: /^Import/ }).click();
  }
}

export async function chooseFiles(page, contents: FileContents) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose files').click();
  await (
    await chooser
  ).setFiles(
    Object.entries(contents).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Clicks `trigger`, and returns the file that it shares. */
export async function captureSharedFile(page, trigger) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    trigger.click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
