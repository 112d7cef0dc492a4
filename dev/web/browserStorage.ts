import type { KeyValueStorage } from '../../src/platform/ports/common';

export function createBrowserStorage(namespace: string): KeyValueStorage {
  const qualifyKey = (key: string): string => `${namespace}:${key}`;
  return {
    getItem: async key => localStorage.getItem(qualifyKey(key)),
    setItem: async (key, value) => localStorage.setItem(qualifyKey(key), value),
    removeItem: async key => localStorage.removeItem(qualifyKey(key)),
  };
}
