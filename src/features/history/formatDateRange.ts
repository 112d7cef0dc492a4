import type { DateRange } from '../../domain/history/period';
import type { Formatter } from '../../shared/utils/formatter';

/** A range of one day is written as that day. */
export function formatDateRange(
  { firstDay, lastDay }: DateRange,
  { formatDate }: Formatter,
): string {
  return [...new Set([firstDay, lastDay].map(formatDate))].join(' – ');
}
