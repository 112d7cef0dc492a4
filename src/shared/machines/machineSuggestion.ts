import type { Job, Machine, WorkPreset } from '@furrowline/contracts';

/** What the user has picked. An absent attribute is suggested. */
export interface MachineChoice {
  machineId?: string | null;
  /** Null stands for the machine's own width. */
  presetId?: string | null;
}

/** A job, or a choice made on Drive or for a path. */
export type MachineUsage = MachineChoice & Pick<Job, 'deviceId' | 'startedAt'>;

export interface MachineSuggestion {
  machine: Machine | null;
  preset: WorkPreset | null;
}

interface SuggestionContext {
  machines: readonly Machine[];
  usages: readonly MachineUsage[];
  deviceId: string;
  /** The terminal that this device is connected or connecting to. */
  terminalId: string | null;
}

/** Sorts newest first, with the usages on `deviceId` before all others. */
function rankUsages(
  usages: readonly MachineUsage[],
  deviceId: string,
): MachineUsage[] {
  return [...usages].sort(
    (first, second) =>
      Number(second.deviceId === deviceId) -
        Number(first.deviceId === deviceId) ||
      Date.parse(second.startedAt) - Date.parse(first.startedAt),
  );
}

/**
 * Completes `choice` with the machine last used or calibrated on `terminalId`,
 * else the one last used, and with its last preset.
 */
export function suggestMachine(
  choice: MachineChoice,
  { machines, usages, deviceId, terminalId }: SuggestionContext,
): MachineSuggestion {
  const calibrations = machines.flatMap(({ id, calibration, ...machine }) =>
    calibration && machine.terminalId === terminalId
      ? [{ machineId: id, deviceId, startedAt: calibration.performedAt }]
      : [],
  );
  const candidates = [
    ...rankUsages([...usages, ...calibrations], deviceId).flatMap(usage =>
      machines.filter(({ id }) => id === usage.machineId),
    ),
    ...machines.filter(({ calibrated }) => calibrated),
    ...machines,
  ];
  const machine =
    machines.find(({ id }) => id === choice.machineId) ??
    candidates.find(candidate => candidate.terminalId === terminalId) ??
    candidates.at(0);
  const lastUsage = rankUsages(usages, deviceId).find(
    usage => usage.machineId === machine?.id && usage.presetId !== undefined,
  );
  const { presetId = lastUsage?.presetId } = choice;
  return {
    machine: machine ?? null,
    preset: machine?.presets.find(({ id }) => id === presetId) ?? null,
  };
}
