import type { TFunction } from 'i18next';
import type { ImportError } from '../../domain/formats/ImportError';
import type { SkippedItem } from '../../domain/formats/types';

/** Returns the cause of `error` and its location within the file, in the user's language. */
export function describeImportError(
  { code, parameters, location }: ImportError,
  t: TFunction,
): string {
  const { itemName, rowNumber, pointNumber } = location;
  const reason = t(`import.error.${code}`, {
    name: '',
    value: '',
    limit: '',
    detail: '',
    ...parameters,
  });
  const locationText = [
    itemName,
    rowNumber && t('import.location.row', { rowNumber }),
    pointNumber && t('import.location.point', { pointNumber }),
  ]
    .filter(Boolean)
    .join(' · ');
  return locationText ? `${locationText}: ${reason}` : reason;
}

export function describeSkipReason(item: SkippedItem, t: TFunction): string {
  switch (item.reason) {
    case 'invalidFile':
      return describeImportError(item.error, t);
    case 'invalidBoundary':
      return t(`import.invalidBoundary.${item.problemCode}`);
    default:
      return t(`import.skipReason.${item.reason}`);
  }
}
