import { useNavigation } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../../../platform/ports/common';
import { usePlatform } from '../../../shared/context/platform';

/** Returns the start of the current day. It is read at each render, on focus and on a return to the app. */
export function useTodayMs(): number {
  const { appLifecycle, clock } = usePlatform();
  const navigation = useNavigation();

  function subscribe(onChange: () => void): Unsubscribe {
    const subscriptions = [
      navigation.addListener('focus', onChange),
      appLifecycle.subscribe(onChange),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return useSyncExternalStore(subscribe, () =>
    startOfDay(clock.getWallTimeMs()).getTime(),
  );
}
