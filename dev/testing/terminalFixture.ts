import type { ControlSettings, Machine, Route } from '@furrowline/contracts';
import type { RouteProgress } from '../../src/domain/steering/routeWaypoints';
import { computeConfigurationHash } from '../../src/services/terminal/configuration';
import { createTerminalService } from '../../src/services/terminal/createTerminalService';
import type { TerminalService } from '../../src/services/terminal/TerminalService';
import { createSimulator, type Simulator } from '../simulator/createSimulator';
import type { LinkConditions } from '../simulator/radio';
import type {
  SimulatedTerminal,
  TerminalDefinition,
} from '../simulator/simulatedTerminal';
import {
  createExactCalibration,
  TERMINAL_DEFINITIONS,
} from '../simulator/terminalDefinitions';
import { createVirtualClock, type VirtualClock } from './virtualClock';

export interface TerminalFixture {
  clock: VirtualClock;
  simulator: Simulator;
  terminal: SimulatedTerminal;
  service: TerminalService;
  /** Exactly calibrated for `terminal`, which holds its configuration. */
  machine: Machine;
}

interface TerminalFixtureOptions {
  seed?: number;
  linkConditions?: Partial<LinkConditions>;
  definition?: Partial<TerminalDefinition>;
  settings?: Partial<ControlSettings>;
}

export function createCalibratedMachine(
  definition = TERMINAL_DEFINITIONS[0],
  settings: Partial<ControlSettings> = {},
): Machine {
  return {
    id: '00000000-0000-4000-8000-000000001001',
    createdAt: '2026-04-20T00:00:00.000Z',
    deletedAt: null,
    name: 'Test tractor',
    type: 'tractor',
    terminalId: definition.terminalId,
    implementWidthM: 2.4,
    antennaOffsetXM: 0,
    antennaOffsetYM: 0.5,
    antennaOffsetZM: 2.5,
    frontOverhangM: 2.6,
    calibrated: true,
    calibration: createExactCalibration(definition),
    presets: [],
    settings: {
      steeringGain: 1,
      lookAheadM: 3,
      maxSpeedKmh: 6,
      wheelbaseM: 2,
      minTurnRadiusM: 3.5,
      syncedToTerminal: true,
      ...settings,
    },
  };
}

/** Connects the real terminal service to one simulated terminal, on a virtual clock. */
export async function createTerminalFixture(
  options: TerminalFixtureOptions = {},
): Promise<TerminalFixture> {
  const definition = { ...TERMINAL_DEFINITIONS[0], ...options.definition };
  const clock = createVirtualClock();
  const simulator = createSimulator({
    clock,
    seed: options.seed,
    definitions: [definition],
  });
  const { terminal, link } = simulator;
  const service = createTerminalService({ link, clock });
  const machine = createCalibratedMachine(definition, options.settings);
  const { mtu = terminal.getLinkConditions().mtu } =
    options.linkConditions ?? {};
  terminal.setLinkConditions({ mtu });
  await clock.waitFor(service.connect(terminal.terminalId));
  await clock.waitFor(service.writeConfiguration(machine));
  await clock.advance(100);
  terminal.setLinkConditions(options.linkConditions ?? {});
  return { clock, simulator, terminal, service, machine };
}

/** Uploads `route` and engages on it, as a tap on Start does. */
export async function engageOnRoute(
  { clock, service, machine }: TerminalFixture,
  route: Route,
  start: RouteProgress = { segmentIndex: 0, distanceM: 0 },
): Promise<void> {
  const { engageToken } = service.store.getState().status!;
  const routeRevision = await clock.waitFor(service.uploadRoute(route, start));
  const configurationHash = computeConfigurationHash(machine);
  await clock.waitFor(
    service.engage({ engageToken, routeRevision, configurationHash }),
  );
}
