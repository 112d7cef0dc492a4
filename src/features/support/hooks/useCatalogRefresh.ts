import { useServices } from '../../../shared/context/services';
import { useAction } from '../../../shared/hooks/useAction';

/** Returns the pull-to-refresh props of a list. */
export function useCatalogRefresh(): {
  onRefresh: () => void;
  refreshing: boolean;
} {
  const { run, isPending } = useAction(useServices().support.refreshCatalogs);
  return { onRefresh: run, refreshing: isPending };
}
