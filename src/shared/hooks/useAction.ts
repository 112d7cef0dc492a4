import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/feedback';
import { usePlatform } from '../context/platform';

export interface Action<Arguments extends unknown[] = []> {
  run: (...args: Arguments) => Promise<void>;
  isPending: boolean;
}

/**
 * Wraps an asynchronous user action: a second call while one is pending is
 * ignored, and an unexpected rejection is reported and shown.
 */
export function useAction<Arguments extends unknown[]>(
  operation: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const { t } = useTranslation();
  const { crashReporter } = usePlatform();
  const { showToast } = useFeedback();
  const [isPending, setIsPending] = useState(false);
  const isLocked = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsPending(true);
    try {
      await operation(...args);
    } catch (error) {
      crashReporter.captureError(error);
      showToast(t('common.actionFailed'), 'danger');
    }
    isLocked.current = false;
    setIsPending(false);
  }

  return { run, isPending };
}
