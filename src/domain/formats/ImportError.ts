const MAX_PARAMETER_LENGTH = 80;

export type ImportErrorCode =
  | 'ambiguousColumns'
  | 'backupNotAlone'
  | 'columnsNotFound'
  | 'damagedFile'
  | 'emptyFile'
  | 'encryptedZip'
  | 'extraCells'
  | 'invalidJson'
  | 'invalidLatitude'
  | 'invalidLongitude'
  | 'invalidPosition'
  | 'invalidValue'
  | 'invalidXml'
  | 'jobUnavailable'
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange'
  | 'missingFile'
  | 'missingLatitude'
  | 'missingLongitude'
  | 'missingProjection'
  | 'newerVersion'
  | 'nothingToImport'
  | 'packedDegrees'
  | 'projectedCoordinates'
  | 'splitDecimal'
  | 'spreadsheet'
  | 'swappedAxes'
  | 'tokyoDatum'
  | 'tooFewPoints'
  | 'tooLarge'
  | 'tooManyPoints'
  | 'unbalancedQuote'
  | 'unknownCoordinateSystem'
  | 'unsupportedCompression'
  | 'unsupportedFormat'
  | 'wrongEncoding'
  | 'zeroPosition';

interface ErrorLocation {
  fileName?: string;
  itemName?: string;
  /** 1-based, as a spreadsheet or a text editor shows it. */
  rowNumber?: number;
  /** 1-based. */
  pointNumber?: number;
}

/** A refusal of the input. `code` and `parameters` select the message that the user sees. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly parameters: Record<string, string>;
  location: ErrorLocation;

  constructor(
    code: ImportErrorCode,
    parameters: Record<string, string | number> = {},
    location: ErrorLocation = {},
  ) {
    const truncatedParameters = Object.fromEntries(
      Object.entries(parameters).map(([name, value]) => [
        name,
        String(value).slice(0, MAX_PARAMETER_LENGTH),
      ]),
    );
    super(`Import refused with ${code} ${JSON.stringify(truncatedParameters)}`);
    this.name = 'ImportError';
    this.code = code;
    this.parameters = truncatedParameters;
    this.location = location;
  }
}

/** Adds the attributes of `location` that an `ImportError` lacks, and returns `error` for rethrowing. */
export function locateError(error: unknown, location: ErrorLocation): unknown {
  if (error instanceof ImportError) {
    error.location = { ...location, ...error.location };
  }
  return error;
}
