import type {
  BaseRecord,
  FieldGeometry,
  Machine,
  VehicleProfile,
} from '@furrowline/contracts';
import {
  isRemainingRouteInside,
  isVehicleCompatible,
} from '../../domain/job/routeValidity';
import { createVehicleProfile } from '../../domain/planner';
import type { AccountDatabase } from '../database/AccountDatabase';
import {
  buildConfiguration,
  computeConfigurationHash,
} from '../terminal/configuration';
import type { ActiveJob } from './JobController';
import type { JobSession } from './jobSession';

export function isLive<T extends BaseRecord>(record: T | null): record is T {
  return record !== null && record.deletedAt === null;
}

export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function getGeometry(field: FieldGeometry): FieldGeometry {
  const { boundary, obstacles, entrance } = field;
  return { boundary, obstacles, entrance };
}

/** A job whose preset was deleted keeps the implement that it was planned for. */
function getVehicle(job: ActiveJob, machine: Machine | null): VehicleProfile {
  if (!machine) {
    return job.snapshot.vehicle;
  }
  const preset = machine.presets.find(({ id }) => id === job.presetId) ?? null;
  const vehicle = createVehicleProfile(machine, preset);
  const { turnRadiusM, frontOverhangM, maxSpeedKmh } = vehicle;
  return preset || job.presetId === null
    ? vehicle
    : { ...job.snapshot.vehicle, turnRadiusM, frontOverhangM, maxSpeedKmh };
}

interface JobInputs {
  machine: Machine | null;
  isTerminalShared: boolean;
  field: FieldGeometry;
  vehicle: VehicleProfile;
}

/** Reads the machine and field of `job` as they are now. The snapshot stands in for a deleted field. */
export async function readJobInputs(
  database: AccountDatabase,
  job: ActiveJob,
): Promise<JobInputs> {
  const [machines, field] = await Promise.all([
    database.machines.list(),
    database.fields.get(job.fieldId),
  ]);
  const machine = machines.find(({ id }) => id === job.machineId) ?? null;
  return {
    machine,
    isTerminalShared: machines.some(
      other => other !== machine && other.terminalId === machine?.terminalId,
    ),
    field: getGeometry(isLive(field) ? field : job.snapshot.field),
    vehicle: getVehicle(job, machine),
  };
}

export async function refreshCurrentRecords(
  database: AccountDatabase,
  session: JobSession,
): Promise<void> {
  const { machine, isTerminalShared, field, vehicle } = await readJobInputs(
    database,
    session.job,
  );
  const { navigator, job } = session;
  if (!isSameJson(field, session.current.field)) {
    navigator.setField(field);
  }
  navigator.setSettings(
    machine?.calibrated ? buildConfiguration(machine) : null,
  );
  const isFieldEdited = !isSameJson(field, job.snapshot.field);
  session.current = {
    machine,
    configurationHash: machine ? computeConfigurationHash(machine) : 0,
    isTerminalShared,
    field,
    isFieldEdited,
    isRouteOutdated:
      !isVehicleCompatible(job.snapshot.vehicle, vehicle) ||
      (isFieldEdited && !isRemainingRouteInside(navigator)),
  };
}
