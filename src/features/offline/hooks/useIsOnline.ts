import { useEffect, useState } from 'react';
import { usePlatform } from '../../../shared/context/platform';

export function useIsOnline(): boolean {
  const { connectivity } = usePlatform();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);
  return isOnline;
}
