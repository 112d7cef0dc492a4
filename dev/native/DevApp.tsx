// The app on a real phone, with the simulated terminal in place of Bluetooth.
// The developer menu (shake the phone) drives the tractor.
import type { ReactElement } from 'react';
import { DevSettings, Platform as OperatingSystem } from 'react-native';
import { AppRoot } from '../../src/app/AppRoot';
import { createServices } from '../../src/app/createServices';
import { createNativePlatform } from '../../src/platform/native/createNativePlatform';
import type { Permissions } from '../../src/platform/ports/device';
import { getNextPassPose } from '../nextPassPose';
import { createSimulator } from '../simulator/createSimulator';

function grantBluetooth(permissions: Permissions): Permissions {
  return {
    ...permissions,
    checkPermission: async name =>
      name === 'bluetooth' || permissions.checkPermission(name),
    requestPermission: async name =>
      name === 'bluetooth' || permissions.requestPermission(name),
  };
}

const platform = createNativePlatform();
const simulator = createSimulator({ clock: platform.clock });
const pendingServices = createServices({
  ...platform,
  terminalLink: simulator.link,
  // The iOS Simulator cannot grant Bluetooth. Android's foreground service needs the real grant.
  permissions:
    OperatingSystem.OS === 'ios'
      ? grantBluetooth(platform.permissions)
      : platform.permissions,
});

async function moveToNextPass(): Promise<void> {
  const pose = getNextPassPose(await pendingServices);
  if (pose) {
    simulator.terminal.setPose(pose);
  }
}

const MENU_ITEMS: Record<string, () => unknown> = {
  'Move to the next pass': moveToNextPass,
  'Drive 50 m straight': () => simulator.terminal.driveStraight(50),
  'Turn around': () => simulator.terminal.turnAround(),
  'Full left': () => simulator.terminal.driveByHand(0, -1),
  'Full right': () => simulator.terminal.driveByHand(0, 1),
  'Take the wheel': () => simulator.terminal.takeWheel(),
  'Drop the link for 5 s': () => simulator.terminal.dropLink(5000),
};
for (const [title, handler] of Object.entries(MENU_ITEMS)) {
  DevSettings.addMenuItem(title, handler);
}

export function DevApp(): ReactElement {
  return <AppRoot pendingServices={pendingServices} />;
}
