// The operator's part in browser tests and benchmarks.
import type { LatLon } from '@furrowline/contracts';
import type { Page } from '@playwright/test';
import type { DevEnvironment } from '../web/createDevEnvironment';

declare global {
  interface Window {
    furrowlineDev: DevEnvironment;
  }
}

const DRIVING_SPEED_FACTOR = 30;

export function setSimulationSpeed(
  page: Page,
  speedFactor: number,
): Promise<void> {
  return page.evaluate(
    factor => window.furrowlineDev.clock.setSpeed(factor),
    speedFactor,
  );
}

/** Drives the simulated tractor by hand through `positions`, in accelerated time. */
export function driveThrough(page: Page, positions: LatLon[]): Promise<void> {
  return page.evaluate(
    async ([points, speedFactor]) => {
      const { clock, simulator } = window.furrowlineDev;
      clock.setSpeed(speedFactor);
      await simulator.terminal.driveAlong(points, 8);
      clock.setSpeed(1);
    },
    [positions, DRIVING_SPEED_FACTOR] as const,
  );
}

async function driveStraight(page: Page, distanceM: number): Promise<void> {
  await page.evaluate(
    lengthM => window.furrowlineDev.simulator.terminal.driveStraight(lengthM),
    distanceM,
  );
}

function turnWheel(page: Page, steeringRatio: number): Promise<void> {
  return page.evaluate(
    ratio => window.furrowlineDev.simulator.terminal.driveByHand(0, ratio),
    steeringRatio,
  );
}

/** Drives the open calibration wizard up to Save. The tractor ends 25 m ahead, facing the other way. */
export async function driveCalibration(page: Page): Promise<void> {
  const nextButton = page.getByRole('button', { name: 'Next', exact: true });
  const waitForInstruction = (name: string): Promise<void> =>
    page.getByRole('heading', { name }).waitFor();
  await setSimulationSpeed(page, DRIVING_SPEED_FACTOR);
  await driveStraight(page, 25);
  await nextButton.click();
  await waitForInstruction('Drive 50 m straight');
  await driveStraight(page, 50);
  await waitForInstruction('Turn around');
  await page.evaluate(() =>
    window.furrowlineDev.simulator.terminal.turnAround(),
  );
  await waitForInstruction('Drive 50 m back');
  await driveStraight(page, 50);
  await nextButton.click();
  await turnWheel(page, -1);
  await waitForInstruction('Turn the wheel fully right');
  await turnWheel(page, 1);
  await waitForInstruction('All measured');
  await turnWheel(page, 0);
  await setSimulationSpeed(page, 1);
}
