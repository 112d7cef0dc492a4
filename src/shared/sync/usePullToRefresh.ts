import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/feedback';
import { useServices } from '../context/services';
import { useAction } from '../hooks/useAction';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns the `CardList` props that synchronise on a pull, and say so when that fails. */
export function usePullToRefresh(): PullToRefreshProps {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { showToast } = useFeedback();
  const { run, isPending } = useAction(async () => {
    await sync.synchronize();
    const { failure } = sync.store.getState();
    if (failure) {
      showToast(t(`sync.phase.${failure}`), 'danger');
    }
  });
  return { refreshing: isPending, onRefresh: run };
}
