import { createContext, useContext, type Provider } from 'react';

/** Returns a provider, and a hook that throws when it is called outside that provider. */
export function createRequiredContext<T>(
  providerName: string,
): [Provider<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useRequiredContext(): T {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${providerName} is missing from the component tree`);
    }
    return value;
  }
  return [context.Provider, useRequiredContext];
}
