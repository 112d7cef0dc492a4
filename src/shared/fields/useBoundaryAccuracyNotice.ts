import type { Field, PathDefinition } from '@furrowline/contracts';
import { useTranslation } from 'react-i18next';
import { isAccuracyNoticeRequired } from '../../domain/boundary/accuracy';
import { useFeedback } from '../context/feedback';
import { useServices } from '../context/services';

type ConfirmBoundaryAccuracy = (
  field: Field,
  path: Pick<PathDefinition, 'mode' | 'options'>,
) => Promise<boolean>;

/**
 * Returns a function to await before `path` is saved or driven. Once per
 * boundary, it warns that automatic turns rely on a boundary that can be metres
 * off. It resolves to false when the user declines.
 */
export function useBoundaryAccuracyNotice(): ConfirmBoundaryAccuracy {
  const { t } = useTranslation();
  const { database } = useServices();
  const { requestConfirmation } = useFeedback();
  return async (field, path) => {
    if (!isAccuracyNoticeRequired(field, path)) {
      return true;
    }
    const isConfirmed = await requestConfirmation({
      title: t('fields.accuracy.title'),
      message: [
        t(`fields.accuracy.cause.${field.boundarySource}`),
        t('fields.accuracy.advice'),
      ].join('\n\n'),
      confirmLabel: t('fields.accuracy.confirm'),
    });
    if (isConfirmed) {
      await database.fields.update(field.id, { isAccuracyAcknowledged: true });
    }
    return isConfirmed;
  };
}
