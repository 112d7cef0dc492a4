import EventEmitter from 'eventemitter3';
import {
  type Controls,
  KMH_PER_MPS,
} from '../../src/domain/steering/bicycleModel';
import type { Clock } from '../../src/platform/ports/common';
import {
  LinkError,
  type TerminalConnection,
} from '../../src/platform/ports/terminalLink';
import type {
  Frame,
  StatusReport,
  TerminalConfiguration,
} from '../../src/services/terminal/protocol/messages';
import type {
  FixType,
  TerminalFault,
} from '../../src/services/terminal/terminalStatus';
import { Firmware } from './Firmware';
import { createOperator, type OperatorActions } from './operator';
import { createProtocolServer, type CommandMode } from './protocolServer';
import { createRadio, type LinkConditions, type Radio } from './radio';
import { createRandom } from './random';
import { createSensors, type SensorBiases } from './sensors';
import {
  createTractor,
  getTractorPose,
  stepTractor,
  type Pose,
} from './tractor';

/** What outlives a restart of the simulator. */
export interface TerminalSnapshot {
  pose: Pose;
  configuration: TerminalConfiguration | null;
  isBonded: boolean;
}

export interface TerminalDefinition extends TerminalSnapshot {
  terminalId: string;
  biases: SensorBiases;
}

interface SimulatedTerminalEvents {
  /** Each control cycle, whether or not the report reaches the app. */
  report: (report: StatusReport) => void;
  /** Each intact frame from the app, retransmissions included. */
  frame: (frame: Frame) => void;
}

/** A terminal on its tractor, with the controls of the operator and of fault injection. */
export interface SimulatedTerminal
  extends OperatorActions,
    Pick<
      Radio,
      'isReachable' | 'isConnected' | 'closeConnection' | 'dropLink'
    > {
  terminalId: string;
  biases: SensorBiases;
  events: EventEmitter<SimulatedTerminalEvents>;
  /** Returns the true pose, without sensor errors. */
  getPose(): Pose;
  /** Takes the wheel and places the stationary tractor at `pose`. */
  setPose(pose: Pose): void;
  isEngaged(): boolean;
  getReport(): StatusReport;
  getSnapshot(): TerminalSnapshot;
  /** Holds `speedKmh` while the terminal steers. Null leaves the speed to the terminal. */
  setThrottle(speedKmh: number | null): void;
  setFix(fix: FixType): void;
  setFault(fault: TerminalFault | null): void;
  getCommandMode(): CommandMode;
  setCommandMode(mode: CommandMode): void;
  getLinkConditions(): LinkConditions;
  setLinkConditions(conditions: Partial<LinkConditions>): void;
  pressBondingButton(): void;
  /** Reboots: the connection, route and fault are lost, and the configuration is kept. */
  restart(): void;
  openConnection(): TerminalConnection;
  /** Advances the tractor and runs one control cycle. */
  step(): void;
}

export function createSimulatedTerminal(
  clock: Clock,
  seed: number,
  definition: TerminalDefinition,
): SimulatedTerminal {
  const { terminalId, biases } = definition;
  const random = createRandom(seed);
  const events = new EventEmitter<SimulatedTerminalEvents>();
  const tractor = createTractor(definition.pose);
  const readSensors = createSensors(random, biases);
  let fix: FixType = 'fixed';
  let commandMode: CommandMode = 'acknowledge';
  let isBonded = definition.isBonded;
  let firmware = bootFirmware(definition.configuration);
  let steeringControls: Controls | null = null;
  let throttleKmh: number | null = null;

  const operator = createOperator(tractor, () => {
    if (firmware.isEngaged) {
      firmware.disengage('manualOverride');
    }
  });
  const radio = createRadio(clock, createRandom(~seed), (mtu, sendPacket) =>
    createProtocolServer({
      terminalId,
      firmware,
      mtu,
      sendPacket,
      getCommandMode: () => commandMode,
      onFrame: frame => events.emit('frame', frame),
    }),
  );

  function bootFirmware(configuration: TerminalConfiguration | null): Firmware {
    return new Firmware(
      clock,
      random,
      readSensors(tractor, fix),
      configuration,
    );
  }

  function step(): void {
    // The model takes the entered wheelbase and antenna offsets as true.
    tractor.wheelbaseM =
      firmware.configuration?.wheelbaseM ?? tractor.wheelbaseM;
    stepTractor(
      tractor,
      (firmware.isEngaged && steeringControls) || operator.computeControls(),
    );
    steeringControls = firmware.runCycle(readSensors(tractor, fix));
    if (steeringControls) {
      // The steering motor turns until the biased sensor shows the target.
      steeringControls.wheelAngleDeg -= biases.steerCentreDeg;
      if (throttleKmh !== null) {
        steeringControls.speedMps = throttleKmh / KMH_PER_MPS;
      }
      operator.releaseWheel();
    }
    const report = firmware.createReport();
    events.emit('report', report);
    radio.sendReport(report);
  }

  return {
    ...operator.actions,
    terminalId,
    biases,
    events,
    step,
    isReachable: radio.isReachable,
    isConnected: radio.isConnected,
    closeConnection: radio.closeConnection,
    dropLink: radio.dropLink,
    getPose: () => getTractorPose(tractor),
    setPose(pose) {
      operator.actions.takeWheel();
      Object.assign(tractor, createTractor(pose, tractor.wheelbaseM));
    },
    isEngaged: () => firmware.isEngaged,
    getReport: () => ({ ...firmware.createReport(), fix }),
    getSnapshot: () => ({
      pose: getTractorPose(tractor),
      configuration: firmware.configuration,
      isBonded,
    }),
    setThrottle: speedKmh => (throttleKmh = speedKmh),
    setFix: newFix => (fix = newFix),
    setFault: fault => (firmware.fault = fault),
    getCommandMode: () => commandMode,
    setCommandMode: mode => (commandMode = mode),
    getLinkConditions: () => radio.conditions,
    setLinkConditions: conditions =>
      Object.assign(radio.conditions, conditions),
    pressBondingButton: () => (isBonded = true),
    restart() {
      firmware = bootFirmware(firmware.configuration);
      radio.closeConnection();
    },
    openConnection() {
      if (!isBonded) {
        throw new LinkError('bondingRequired');
      }
      return radio.openConnection();
    },
  };
}
