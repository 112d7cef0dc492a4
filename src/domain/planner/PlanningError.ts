/** Each code names something that the user can change; its text is `planner.error.<code>`. */
export type PlanningErrorCode =
  | 'fieldTooLarge'
  | 'fieldTooNarrow'
  | 'headlandConsumesField'
  | 'lineOutsideField'
  | 'lineTooShort'
  | 'missingPoints'
  | 'overlapTooLarge'
  | 'rectangleExceedsField'
  | 'rectangleTooSmall'
  | 'routeTooLong'
  | 'bendTooTight';

export class PlanningError extends Error {
  readonly code: PlanningErrorCode;

  constructor(code: PlanningErrorCode, message: string) {
    super(message);
    this.name = 'PlanningError';
    this.code = code;
  }
}
