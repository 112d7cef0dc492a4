import type { Job } from '@furrowline/contracts';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';
import {
  formatSpreadsheetCsv,
  type SpreadsheetCell,
} from '../../domain/formats/export/spreadsheetCsv';
import type { Quantity, Unit } from '../../domain/units/units';

const MILLISECONDS_PER_MINUTE = 60_000;

type Column = [title: string, getCell: (job: Job) => SpreadsheetCell];

interface JobListContext {
  t: TFunction;
  getUnit: (quantity: Quantity) => Unit;
}

function formatTimestamp(timestamp: string | null): SpreadsheetCell {
  return {
    literal: timestamp ? lightFormat(timestamp, 'yyyy-MM-dd HH:mm') : '',
  };
}

/** Formats `jobs` as a work record, in the user's language, units and time zone. */
export function formatJobListCsv(
  jobs: readonly Job[],
  { t, getUnit }: JobListContext,
): string {
  const createQuantityColumn = (
    title: string,
    quantity: Quantity,
    fractionDigits: number,
    getValue: (job: Job) => number,
  ): Column => {
    const { suffix, size } = getUnit(quantity);
    return [
      `${title} (${suffix.trim()})`,
      job => ({ literal: (getValue(job) / size).toFixed(fractionDigits) }),
    ];
  };
  const columns: Column[] = [
    [t('history.started'), job => formatTimestamp(job.startedAt)],
    [t('history.ended'), job => formatTimestamp(job.endedAt)],
    [t('history.field'), job => job.fieldName],
    [
      t('history.workType'),
      ({ workType }) => (workType ? t(`machines.workType.${workType}`) : ''),
    ],
    [t('history.machine'), job => job.machineName],
    [t('history.path'), job => job.pathName],
    [t('history.state'), job => t(`job.state.${job.state}`)],
    createQuantityColumn(
      t('history.area'),
      'area',
      getUnit('area').fractionDigits + 2,
      job => job.areaHa,
    ),
    createQuantityColumn(
      t('history.distance'),
      'length',
      1,
      job => job.distanceWorkedM,
    ),
    [
      t('export.durationMinutes'),
      job => ({
        literal: (job.durationMs / MILLISECONDS_PER_MINUTE).toFixed(1),
      }),
    ],
    createQuantityColumn(
      t('history.averageError'),
      'offset',
      1,
      job => job.avgErrorCm,
    ),
    createQuantityColumn(
      t('history.implementWidth'),
      'dimension',
      2,
      job => job.implementWidthM,
    ),
    [t('history.note'), job => job.note],
  ];
  return formatSpreadsheetCsv([
    columns.map(([title]) => title),
    ...jobs.map(job => columns.map(([, getCell]) => getCell(job))),
  ]);
}
