import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore } from 'zustand';

const BLOCK_DURATION_MS = 350;
const BLOCK_RADIUS = 32;

/** In window coordinates. */
type TouchPoint = { left: number; top: number };

const blockedPointStore = createStore<TouchPoint | null>(() => null);
let lastTouchPoint: TouchPoint | null = null;
let releaseTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * Ignores touches around the last one for `BLOCK_DURATION_MS`. Call it when a tap
 * puts another control under the finger, or must not be repeated by accident.
 */
export function blockSecondTap(): void {
  blockedPointStore.setState(lastTouchPoint, true);
  clearTimeout(releaseTimer);
  releaseTimer = setTimeout(
    () => blockedPointStore.setState(null, true),
    BLOCK_DURATION_MS,
  );
}

function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
  lastTouchPoint = { left: nativeEvent.pageX, top: nativeEvent.pageY };
  return false;
}

function TouchBlocker(): ReactElement | null {
  const point = useStore(blockedPointStore);
  return point && <View collapsable={false} style={[styles.blocker, point]} />;
}

/** Applies `blockSecondTap` to `children`. It must fill its window. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.window} onStartShouldSetResponderCapture={recordTouch}>
      {children}
      <TouchBlocker />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  blocker: {
    position: 'absolute',
    width: 2 * BLOCK_RADIUS,
    height: 2 * BLOCK_RADIUS,
    margin: -BLOCK_RADIUS,
  },
});
