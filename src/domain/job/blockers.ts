/** Reasons that Start or Resume is refused, in the order in which they are checked. */
export type JobBlocker =
  | 'machineDeleted'
  | 'notCalibrated'
  | 'bluetoothDenied'
  | 'terminalDisconnected'
  | 'terminalFault'
  | 'noFix'
  | 'batteryCritical'
  | 'storageFailed'
  /** Remedy: confirm, then repeat with `overwriteTerminalSettings`. */
  | 'sharedTerminal'
  | 'settingsRejected'
  /** Remedy: `replanRoute`. */
  | 'routeOutdated'
  | 'tooFarFromRoute'
  | 'notAligned'
  /** The steering gain and look-ahead would take the machine over an edge, and the defaults would not. */
  | 'settingsUnsuitable'
  | 'tooFast'
  /** The terminal refused or did not answer the route or the engage command. */
  | 'engageFailed';
