import type {
  Field,
  Job,
  Machine,
  Path,
  Point,
  Track,
} from '@furrowline/contracts';
import { createLocalPlane } from '../../src/domain/geodesy/localPlane';
import type { JobBlocker } from '../../src/domain/job/blockers';
import { createFootprintContainment } from '../../src/domain/planner';
import { createI18n } from '../../src/i18n/createI18n';
import type { OpenDatabase } from '../../src/platform/ports/database';
import { createBatteryMonitor } from '../../src/services/battery/createBatteryMonitor';
import type { AccountDatabase } from '../../src/services/database/AccountDatabase';
import { createJobController } from '../../src/services/job/createJobController';
import type {
  EngageOptions,
  JobController,
  JobControllerState,
  JobSelection,
} from '../../src/services/job/JobController';
import { buildConfiguration } from '../../src/services/terminal/configuration';
import { createRoutePlanner } from '../../src/services/paths/routePlanner';
import { createTerminalService } from '../../src/services/terminal/createTerminalService';
import type { TerminalService } from '../../src/services/terminal/TerminalService';
import { createSimulator, type Simulator } from '../simulator/createSimulator';
import type { LinkConditions } from '../simulator/radio';
import type { SimulatedTerminal } from '../simulator/simulatedTerminal';
import { TERMINAL_DEFINITIONS } from '../simulator/terminalDefinitions';
import { createNodeDatabaseOpener, openTestDatabase } from './database';
import { createProcessScope, type ProcessScope } from './processScope';
import { RecordingDevice } from './RecordingDevice';
import { buildField, buildPath, TEST_DEVICE_ID, TEST_ORIGIN } from './records';
import { injectStorageFault } from './storageFault';
import { createCalibratedMachine } from './terminalFixture';
import { createVirtualClock } from './virtualClock';

const { t } = createI18n('en');
const plane = createLocalPlane(TEST_ORIGIN);
const DRIVE_TIMEOUT_MS = 4 * 3_600_000;
/** Long enough for a status to reach the controller. */
const SETTLE_MS = 200;
/** Steering error allowed at the implement's corner, on a line planned along the very edge. */
const STEERING_TOLERANCE_M = 0.05;

export interface JobFixtureOptions {
  seed?: number;
  machine?: Partial<Machine>;
  field?: Partial<Field>;
  path?: Partial<Path>;
  linkConditions?: Partial<LinkConditions>;
  /** In memory by default. */
  openDatabase?: OpenDatabase;
}

/**
 * The real job controller, terminal service and database, with a simulated
 * tractor, on a virtual clock. Positions are metres from `TEST_ORIGIN`.
 */
export class JobFixture {
  readonly clock = createVirtualClock();
  readonly device = new RecordingDevice();
  readonly machine: Machine;
  readonly field: Field;
  readonly path: Path;
  readonly selection: JobSelection;
  readonly simulator: Simulator;
  readonly terminal: SimulatedTerminal;
  database!: AccountDatabase;
  service!: TerminalService;
  controller!: JobController;
  private scope!: ProcessScope;

  constructor(private readonly options: JobFixtureOptions = {}) {
    this.machine = { ...createCalibratedMachine(), ...options.machine };
    this.field = buildField(options.field);
    this.path = buildPath({ fieldId: this.field.id, ...options.path });
    this.selection = {
      machineId: this.machine.id,
      presetId: this.machine.presets[0]?.id ?? null,
      pathId: this.path.id,
    };
    const definition = {
      ...TERMINAL_DEFINITIONS[0],
      pose: { ...plane.toLatLon({ x: -40, y: -30 }), headingDeg: 0 },
      configuration: buildConfiguration(this.machine),
    };
    this.simulator = createSimulator({
      clock: this.clock,
      seed: options.seed,
      definitions: [definition],
    });
    this.terminal = this.simulator.terminal;
    this.terminal.setLinkConditions(options.linkConditions ?? {});
  }

  /** Returns a fixture with a `ready` job and the tractor parked outside the field. */
  static async createReady(options?: JobFixtureOptions): Promise<JobFixture> {
    const fixture = new this(options);
    await fixture.openDatabase();
    await fixture.database.insertBatch({
      machines: [fixture.machine],
      fields: [fixture.field],
      paths: [fixture.path],
    });
    await fixture.launchApp();
    await fixture.controller.prepareJob(fixture.selection);
    await fixture.waitForGuidance();
    return fixture;
  }

  /** Returns a fixture whose job has just started at the start of its route. */
  static async createRunning(options?: JobFixtureOptions): Promise<JobFixture> {
    const fixture = await this.createReady(options);
    await fixture.moveToApproach();
    await fixture.engage();
    return fixture;
  }

  get state(): JobControllerState {
    return this.controller.store.getState();
  }

  async openDatabase(): Promise<void> {
    this.database = await openTestDatabase({
      clock: this.clock,
      openDatabase: injectStorageFault(
        this.options.openDatabase ?? createNodeDatabaseOpener(),
        () => this.device.isStorageFull,
      ),
    });
  }

  async launchApp(deviceId = TEST_DEVICE_ID): Promise<void> {
    const { ports } = this.device;
    this.scope = createProcessScope(this.clock, this.database);
    const { clock, database } = this.scope;
    this.service = createTerminalService({ link: this.simulator.link, clock });
    this.controller = createJobController({
      routePlanner: createRoutePlanner(),
      ...ports,
      clock,
      database,
      deviceId,
      t,
      terminal: this.service,
      batteryMonitor: createBatteryMonitor({ ...ports, t }),
      downloadJobs: async () => {},
    });
    await this.controller.restoreJob();
  }

  /** Ends the app as a crash does: nothing more is sent or written. */
  killApp(): void {
    this.scope.kill();
    this.service.dispose();
  }

  getPosition(): Point {
    return plane.toPoint(this.terminal.getPose());
  }

  /** Returns a growing list of the true positions at which the terminal steers outside the field. */
  recordExcursions(): Point[] {
    const { terminal } = this;
    const { containsPose } = createFootprintContainment(
      this.field,
      TEST_ORIGIN,
      this.state.job!.snapshot.vehicle,
      STEERING_TOLERANCE_M,
    );
    const excursions: Point[] = [];
    terminal.events.on('report', ({ engaged }) => {
      const position = this.getPosition();
      if (engaged && !containsPose(position, terminal.getPose().headingDeg)) {
        excursions.push(position);
      }
    });
    return excursions;
  }

  waitForGuidance(): Promise<void> {
    return this.clock.advanceUntil(() => this.state.guidance !== null);
  }

  waitForDisengagement(): Promise<void> {
    return this.waitUntil(state => state.state !== 'running');
  }

  waitUntil(predicate: (state: JobControllerState) => boolean): Promise<void> {
    return this.clock.advanceUntil(
      () => predicate(this.state),
      DRIVE_TIMEOUT_MS,
    );
  }

  moveTo(x: number, y: number, headingDeg: number): Promise<void> {
    this.terminal.setPose({ ...plane.toLatLon({ x, y }), headingDeg });
    return this.clock.advance(SETTLE_MS);
  }

  /** Places the tractor where the guidance points, if it points anywhere. */
  moveToApproach(): Promise<void> {
    const approach = this.state.guidance?.approach;
    if (approach) {
      const { position, headingDeg } = approach;
      this.terminal.setPose({ ...position, headingDeg });
    }
    return this.clock.advance(SETTLE_MS);
  }

  tapStart(options?: EngageOptions): Promise<JobBlocker | null> {
    return this.clock.waitFor(this.controller.start(options));
  }

  async engage(): Promise<void> {
    const blocker = await this.tapStart();
    if (blocker) {
      throw new Error(`Start was refused with blocker ${blocker}`);
    }
  }

  /** Drives to `completed`, placing the tractor on the next pass at each manual turn. Returns the turn count. */
  async driveToCompletion(): Promise<number> {
    for (let turnCount = 0; turnCount < 1000; turnCount++) {
      await this.waitForDisengagement();
      if (this.state.state === 'completed') {
        return turnCount;
      }
      if (this.state.pauseCause !== 'endOfPass') {
        break;
      }
      await this.moveToApproach();
      await this.engage();
    }
    const { pauseCause, passNumber } = this.state;
    throw new Error(`Job ended with cause ${pauseCause} on pass ${passNumber}`);
  }

  /** Returns the held job as it is stored, once pending writes have settled. */
  async readStoredJob(): Promise<{ job: Job; track: Track }> {
    const { id } = this.state.job!;
    await this.clock.advance(0);
    return {
      job: (await this.database.jobs.get(id))!,
      track: await this.database.tracks.readTrack(id),
    };
  }
}
