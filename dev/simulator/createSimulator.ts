import type { Clock } from '../../src/platform/ports/common';
import type { TerminalLink } from '../../src/platform/ports/terminalLink';
import { TerminalLimits } from '../../src/services/terminal/terminalLimits';
import { createFakeLink } from './fakeLink';
import {
  createSimulatedTerminal,
  type SimulatedTerminal,
  type TerminalDefinition,
  type TerminalSnapshot,
} from './simulatedTerminal';
import { TERMINAL_DEFINITIONS } from './terminalDefinitions';

const STORAGE_KEY = 'simulator:terminals';
const SAVE_STEP_INTERVAL = 3;

export interface SimulatorOptions {
  clock: Clock;
  seed?: number;
  definitions?: readonly TerminalDefinition[];
  /** Keeps poses, configurations and bonds across restarts, as `localStorage` does. */
  storage?: {
    getItem(key: string): string | null;
    setItem(key: string, value: string): void;
  };
}

export interface Simulator {
  link: TerminalLink;
  terminals: readonly SimulatedTerminal[];
  /** The terminal that the app last tried to connect to; initially the first. */
  readonly terminal: SimulatedTerminal;
  isBluetoothEnabled(): boolean;
  /** Switches the phone's Bluetooth radio. */
  setBluetoothEnabled(isEnabled: boolean): void;
  dispose(): void;
}

export function createSimulator({
  clock,
  seed = 1,
  definitions = TERMINAL_DEFINITIONS,
  storage,
}: SimulatorOptions): Simulator {
  const snapshots: TerminalSnapshot[] = JSON.parse(
    storage?.getItem(STORAGE_KEY) ?? '[]',
  );
  const terminals = definitions.map((definition, index) =>
    createSimulatedTerminal(clock, seed * definitions.length + index, {
      ...definition,
      ...snapshots[index],
    }),
  );
  let activeTerminal = terminals[0];
  let isBluetoothEnabled = true;
  let stepCount = 0;
  let cancelStep = clock.setTimeout(step, TerminalLimits.statusIntervalMs);

  function saveSnapshots(): void {
    storage?.setItem(
      STORAGE_KEY,
      JSON.stringify(terminals.map(terminal => terminal.getSnapshot())),
    );
  }

  function step(): void {
    cancelStep = clock.setTimeout(step, TerminalLimits.statusIntervalMs);
    terminals.forEach(terminal => terminal.step());
    stepCount += 1;
    if (stepCount % SAVE_STEP_INTERVAL === 0) {
      saveSnapshots();
    }
  }

  // An acknowledged configuration has to survive an immediate reload.
  for (const terminal of terminals) {
    terminal.events.on('frame', ({ type }) => {
      if (type === 'configure') {
        void Promise.resolve().then(saveSnapshots);
      }
    });
  }

  return {
    link: createFakeLink({
      clock,
      terminals,
      isBluetoothEnabled: () => isBluetoothEnabled,
      onConnect: terminal => (activeTerminal = terminal),
    }),
    terminals,
    get terminal() {
      return activeTerminal;
    },
    isBluetoothEnabled: () => isBluetoothEnabled,
    setBluetoothEnabled(isEnabled) {
      isBluetoothEnabled = isEnabled;
      if (!isEnabled) {
        terminals.forEach(terminal => terminal.closeConnection());
      }
    },
    dispose: () => cancelStep(),
  };
}
