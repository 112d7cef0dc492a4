import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** Longer than the interval of a double tap. */
const ARMING_DELAY_MS = 600;

/**
 * Returns false for a moment after the caller appears, so that the second tap
 * on the button that led here cannot engage steering.
 */
export function useIsArmed(): boolean {
  const [isArmed, setIsArmed] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsArmed(true), ARMING_DELAY_MS);
      return () => {
        clearTimeout(timer);
        setIsArmed(false);
      };
    }, []),
  );
  return isArmed;
}
