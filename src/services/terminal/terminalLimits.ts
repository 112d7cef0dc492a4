/** Limits that the app and the terminal share. docs/terminal-protocol.md explains each. */
export const TerminalLimits = {
  statusIntervalMs: 100,
  linkTimeoutMs: 3000,
  heartbeatTimeoutMs: 3000,
  engageExpiryMs: 2000,
  acknowledgementTimeoutMs: 2000,
  attemptCount: 4,
  /** An engage command is refused beyond this distance from the route. */
  engageCrossTrackM: 2.5,
  /** The first edge of a route extends backwards by this distance. */
  engageLeadInM: 5,
  /** An engage command is refused beyond this angle to the route. */
  engageHeadingErrorDeg: 45,
  /** Applies instead of `disengageCrossTrackM` until the machine first reaches the route. */
  acquisitionCrossTrackM: 5,
  disengageCrossTrackM: 1.5,
  disengageHeadingErrorDeg: 75,
  /** Steering ends this far above the configured `maxSpeedKmh`. */
  disengageSpeedMarginKmh: 2,
  /** Waypoints that a terminal can hold ahead of the machine. */
  routeCapacityCount: 192,
} as const;
