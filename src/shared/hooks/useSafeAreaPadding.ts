import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the padding that keeps the content of a window-sized view clear of the system bars. */
export function useSafeAreaPadding(): ViewStyle {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
}
