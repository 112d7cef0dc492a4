import { useFeedback } from '../../../shared/context/feedback';
import { usePlatform } from '../../../shared/context/platform';

/** Returns a function that opens `url` in another app, or shows `failureMessage`. */
export function useOpenUrl(): (url: string, failureMessage: string) => void {
  const { urlOpener } = usePlatform();
  const { showToast } = useFeedback();
  return (url, failureMessage) => {
    urlOpener.openUrl(url).catch(() => showToast(failureMessage, 'danger'));
  };
}
