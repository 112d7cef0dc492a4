import type { AppLifecycle, KeepAwake } from './ports/device';

export function createKeepAwake(
  wakeLock: { activate(): void; deactivate(): void },
  appLifecycle: AppLifecycle,
): KeepAwake {
  const holders = new Set<object>();
  // On Android the lock is a window flag, which a recreated activity lacks.
  appLifecycle.subscribe(isForeground => {
    if (isForeground && holders.size > 0) {
      wakeLock.activate();
    }
  });
  return {
    acquire() {
      const holder = {};
      holders.add(holder);
      wakeLock.activate();
      return () => {
        if (holders.delete(holder) && holders.size === 0) {
          wakeLock.deactivate();
        }
      };
    },
  };
}
