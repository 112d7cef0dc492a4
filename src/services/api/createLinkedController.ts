import type { Unsubscribe } from '../../platform/ports/common';

/** Returns a controller that also aborts with `parentSignal`, until `unlinkSignal` is called. */
export function createLinkedController(parentSignal?: AbortSignal): {
  controller: AbortController;
  unlinkSignal: Unsubscribe;
} {
  const controller = new AbortController();
  const handleAbort = (): void => controller.abort();
  if (parentSignal?.aborted) {
    handleAbort();
  }
  parentSignal?.addEventListener('abort', handleAbort);
  return {
    controller,
    unlinkSignal: () => parentSignal?.removeEventListener('abort', handleAbort),
  };
}
