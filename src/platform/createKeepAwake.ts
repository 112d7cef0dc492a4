import type { KeepAwake } from './ports/device';

export function createKeepAwake(wakeLock: {
  activate(): void;
  deactivate(): void;
}): KeepAwake {
  const holders = new Set<object>();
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
