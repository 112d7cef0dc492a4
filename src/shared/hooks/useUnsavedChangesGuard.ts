import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/feedback';

/**
 * Asks before the screen is left while `hasChanges`. Call the returned function
 * after a successful save and before navigating, to leave without the question.
 */
export function useUnsavedChangesGuard(
  hasChanges: boolean,
  onDiscard?: () => Promise<void> | void,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isDisabled = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDisabled.current) {
      navigation.dispatch(data.action);
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isDisabled.current = true;
  };
}
