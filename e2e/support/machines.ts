import { randomUUID } from 'node:crypto';
import { createCalibratedMachine } from '../../dev/testing/terminalFixture';
import { expect, getButton, getTextbox } from './fixtures';
import { seedRecords } from './seed';

/** Calls a `SimulatedTerminal` method on the terminal in use, and waits for a manoeuvre to end. */
export function callTerminal(page, method, ...args) {
  return page.evaluate(
    ([name, values]) =>
      window.furrowlineDev.simulator.terminal[name](...values),
    [method, args],
  );
}

export function listMachines(page) {
  return page.evaluate(() =>
    window.furrowlineDev.services.database.machines.list(),
  );
}

/** Stores a machine that is calibrated for the first simulated terminal. */
export async function seedMachine(page, overrides = {}) {
  const machine = {
    ...createCalibratedMachine(),
    id: randomUUID(),
    ...overrides,
  };
  await seedRecords(page, { machines: [machine] });
  return machine;
}

/** Presses the card or row whose text contains `text`. */
export function pressRow(page, text) {
  return page.getByRole('button', { name: text }).click();
}

/** From the Machines tab, pairs a terminal and opens the machine form. */
export async function pairTerminal(page, terminalId = 'FL-1001') {
  await getButton(page, 'Add machine').click();
  await pressRow(page, terminalId);
  await getButton(page, 'Use this terminal').click();
}

export async function addMachine(page, { name, width, terminalId }) {
  await pairTerminal(page, terminalId);
  await getTextbox(page, 'Name').fill(name);
  await getTextbox(page, 'Implement width').fill(width);
  await getButton(page, 'Save').click();
}

/** From a machine's screen, adds a work preset. `values` maps an input's label to its text. */
export async function addPreset(page, workType, values) {
  await getButton(page, 'Add work preset').click();
  await page.getByRole('radio', { name: workType }).click();
  for (const [label, text] of Object.entries(values)) {
    await getTextbox(page, label).fill(text);
  }
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Add work preset')).toBeVisible();
}
