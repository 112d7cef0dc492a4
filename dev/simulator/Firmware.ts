import { normalizeHeadingDeg } from '../../src/domain/geodesy/angles';
import {
  type Controls,
  KMH_PER_MPS,
} from '../../src/domain/steering/bicycleModel';
import { computePursuitControls } from '../../src/domain/steering/purePursuit';
import type { Clock } from '../../src/platform/ports/common';
import { hashConfiguration } from '../../src/services/terminal/configuration';
import type {
  CommandType,
  Frame,
  Payloads,
  RouteWindow,
  StatusReport,
  TerminalConfiguration,
} from '../../src/services/terminal/protocol/messages';
import type { RefusalCode } from '../../src/services/terminal/TerminalError';
import { TerminalLimits } from '../../src/services/terminal/terminalLimits';
import {
  isSteerableFix,
  type DisengageReason,
  type TerminalFault,
} from '../../src/services/terminal/terminalStatus';
import type { Random } from './random';
import type { SensorReading } from './sensors';
import {
  appendWindow,
  canEngageOnRoute,
  createStoredRoute,
  findRouteDisengageReason,
  updateLocation,
  type StoredRoute,
} from './storedRoute';

/** One boot of a terminal, as docs/terminal-protocol.md specifies it. It sees only frames and sensor readings. */
export class Firmware {
  configuration: TerminalConfiguration | null = null;
  fault: TerminalFault | null = null;
  private readonly clock: Clock;
  private readonly bootTimeMs: number;
  private configurationHash = 0;
  private disengageReason: DisengageReason | null = 'boot';
  private engageToken: number;
  private echoedTimeMs = 0;
  private route: StoredRoute | null = null;
  /** The latest reading, corrected by the calibration. */
  private state: SensorReading;

  constructor(
    clock: Clock,
    random: Random,
    reading: SensorReading,
    configuration: TerminalConfiguration | null,
  ) {
    this.clock = clock;
    this.bootTimeMs = clock.getMonotonicTimeMs();
    this.engageToken = Math.floor(random.nextUniform() * 2 ** 32);
    this.state = reading;
    this.storeConfiguration(configuration);
  }

  get isEngaged(): boolean {
    return this.disengageReason === null;
  }

  private get timeMs(): number {
    return Math.round(this.clock.getMonotonicTimeMs() - this.bootTimeMs);
  }

  /** Executes a command, and returns why it is refused or null. */
  executeCommand(frame: Frame<CommandType>): RefusalCode | null {
    switch (frame.type) {
      case 'identify':
        return null;
      case 'configure':
        return this.storeConfiguration(frame.payload);
      case 'routeWindow':
        return this.storeWindow(frame.payload);
      case 'engage':
        return this.engage(frame.payload);
      case 'disengage':
        this.disengage('command');
        return null;
    }
  }

  handleHeartbeat({ engageToken, statusTimeMs }: Payloads['heartbeat']): void {
    if (engageToken === this.engageToken && statusTimeMs <= this.timeMs) {
      this.echoedTimeMs = Math.max(this.echoedTimeMs, statusTimeMs);
    }
  }

  disengage(reason: DisengageReason): void {
    this.disengageReason ??= reason;
    this.engageToken = (this.engageToken + 1) >>> 0;
  }

  /** Runs one control cycle, and returns controls in the wheel sensor's scale, or null unless engaged. */
  runCycle(reading: SensorReading): Controls | null {
    const { configuration, route } = this;
    const steerCentreDeg = configuration?.steerCentreDeg ?? 0;
    this.state = {
      ...reading,
      headingDeg: reading.headingDeg - (configuration?.headingBiasDeg ?? 0),
      wheelAngleDeg: reading.wheelAngleDeg - steerCentreDeg,
    };
    if (!this.isEngaged || !configuration || !route) {
      return null;
    }
    updateLocation(route, this.state);
    const reason =
      this.findDisengageReason(configuration) ??
      findRouteDisengageReason(route);
    if (reason) {
      this.disengage(reason);
      return null;
    }
    const controls = computePursuitControls(
      route.tracker,
      route.location,
      this.state,
      configuration,
    );
    controls.wheelAngleDeg += steerCentreDeg;
    return controls;
  }

  createReport(): StatusReport {
    const { state, route, isEngaged } = this;
    const isAtEnd = route?.isFinal && route.location.isPastEnd;
    return {
      timeMs: this.timeMs,
      lat: state.lat,
      lon: state.lon,
      fix: state.fix,
      headingDeg: normalizeHeadingDeg(state.headingDeg),
      speedKmh: Math.abs(state.speedMps) * KMH_PER_MPS,
      reverse: state.speedMps < 0,
      crossTrackCm: route && isEngaged ? route.location.crossTrackM * 100 : 0,
      wheelAngleDeg: state.wheelAngleDeg,
      fault: this.fault,
      engaged: isEngaged,
      disengageReason: this.disengageReason,
      engageToken: this.engageToken,
      configurationHash: this.configurationHash,
      routeRevision: route?.routeRevision ?? 0,
      waypointIndex: (route?.tracker.edgeIndex ?? 0) + (isAtEnd ? 1 : 0),
      edgeDistanceM: route && !isAtEnd ? route.location.progressM : 0,
    };
  }

  private storeConfiguration(
    configuration: TerminalConfiguration | null,
  ): RefusalCode | null {
    if (this.isEngaged) {
      return 'engaged';
    }
    this.configuration = configuration;
    this.configurationHash = configuration
      ? hashConfiguration(configuration)
      : 0;
    return null;
  }

  private storeWindow(window: RouteWindow): RefusalCode | null {
    if (window.routeRevision === this.route?.routeRevision) {
      return appendWindow(this.route, window) ? null : 'routeMismatch';
    }
    if (
      window.routeRevision <= (this.route?.routeRevision ?? 0) ||
      window.firstWaypointIndex > 0 ||
      window.waypoints.length < 2
    ) {
      return 'routeMismatch';
    }
    const route = createStoredRoute(window, this.state);
    if (this.isEngaged && !canEngageOnRoute(route)) {
      return 'offRoute';
    }
    this.route = route;
    return null;
  }

  private engage(request: Payloads['engage']): RefusalCode | null {
    const refusal = this.checkRequest(request) ?? this.checkReadiness();
    if (!refusal) {
      this.disengageReason = null;
      this.echoedTimeMs = request.statusTimeMs;
    }
    return refusal;
  }

  private checkRequest(request: Payloads['engage']): RefusalCode | null {
    const ageMs = this.timeMs - request.statusTimeMs;
    if (request.engageToken !== this.engageToken) {
      return 'staleToken';
    }
    if (ageMs < 0 || ageMs >= TerminalLimits.engageExpiryMs) {
      return 'expired';
    }
    if (request.configurationHash !== this.configurationHash) {
      return 'configurationMismatch';
    }
    return request.routeRevision === this.route?.routeRevision
      ? null
      : 'routeMismatch';
  }

  private checkReadiness(): RefusalCode | null {
    const { configuration, state } = this;
    const route = this.route!;
    if (!configuration?.leftLimitDeg) {
      return 'notCalibrated';
    }
    if (this.fault) {
      return 'fault';
    }
    if (!isSteerableFix(state.fix)) {
      return 'noFix';
    }
    if (this.isTooFast(configuration)) {
      return 'tooFast';
    }
    route.isAcquired = false;
    updateLocation(route, state);
    return canEngageOnRoute(route) ? null : 'offRoute';
  }

  private findDisengageReason(
    configuration: TerminalConfiguration,
  ): DisengageReason | null {
    if (this.fault) {
      return 'fault';
    }
    if (!isSteerableFix(this.state.fix)) {
      return 'fixLost';
    }
    if (this.timeMs - this.echoedTimeMs >= TerminalLimits.heartbeatTimeoutMs) {
      return 'heartbeatTimeout';
    }
    return this.isTooFast(configuration) ? 'speedLimit' : null;
  }

  private isTooFast({ maxSpeedKmh }: TerminalConfiguration): boolean {
    return (
      Math.abs(this.state.speedMps) * KMH_PER_MPS >
      maxSpeedKmh + TerminalLimits.disengageSpeedMarginKmh
    );
  }
}
