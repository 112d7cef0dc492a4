import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../shared/hooks/useFormatter';

/** Returns a function that words a lateral offset, positive to the right. */
export function useNudgeLabel(): (offsetCm: number) => string {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return offsetCm =>
    t(offsetCm < 0 ? 'drive.nudge.left' : 'drive.nudge.right', {
      distance: formatQuantity('offset', Math.abs(offsetCm)),
    });
}
