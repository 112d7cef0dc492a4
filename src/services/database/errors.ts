import { MAX_RECORD_LENGTH, type Resource } from '@furrowline/contracts';

export class DuplicateMachineNameError extends Error {
  override name = 'DuplicateMachineNameError';

  constructor(readonly machineName: string) {
    super('name must be unique among the machines of an account');
  }
}

export class RecordNotFoundError extends Error {
  override name = 'RecordNotFoundError';

  constructor(resource: Resource, id: string) {
    super(`Table ${resource} has no live record with id ${id}`);
  }
}

export class RecordTooLargeError extends RangeError {
  override name = 'RecordTooLargeError';

  constructor(length: number) {
    super(
      `Record JSON length must be at most ${MAX_RECORD_LENGTH}, received ${length}`,
    );
  }
}

/** The database was written by a later version of the app. */
export class UnsupportedSchemaVersionError extends Error {
  override name = 'UnsupportedSchemaVersionError';

  constructor(schemaVersion: number, maxSchemaVersion: number) {
    super(
      `Database schema version must be at most ${maxSchemaVersion}, received ${schemaVersion}`,
    );
  }
}
