import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/feedback';

/** Returns a function that asks whether to discard unsaved input, and resolves to the answer. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is left while `hasChanges`. Call the returned function
 * after a successful save and before navigating, to leave without the question.
 */
export function useUnsavedChangesGuard(
  hasChanges: boolean,
  onDiscard?: () => Promise<void> | void,
): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isDisabled = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDisabled.current) {
      navigation.dispatch(data.action);
      return;
    }
    if (await confirmDiscard()) {
      await onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isDisabled.current = true;
  };
}
