import { useEffect, useState } from 'react';
import { Keyboard, type ViewStyle } from 'react-native';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type Detent = 'collapsed' | 'resting' | 'expanded';

const EXPANDED_RATIO = 0.86;
const MIN_OPEN_BODY_HEIGHT = 140;
const SNAP_DURATION_MS = 180;
/** A release snaps to the detent nearest to where its velocity leads after this time. */
const FLING_PROJECTION_S = 0.15;

interface PanelDragOptions {
  screenHeight: number;
  restingRatio: number;
  /** The body takes all of its limit, whatever its content. */
  isFilling: boolean;
  isEnabled: boolean;
}

interface PanelDrag {
  gesture: ReturnType<typeof useCompetingGestures>;
  bodyStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Part of the content is out of view. */
  isClipped: boolean;
  isFullyOpen: boolean;
  togglePanel: () => void;
  setContentHeight: (height: number) => void;
  setFooterHeight: (height: number) => void;
}

/** Limits the height of a panel's body to a detent that the user drags or taps to. */
export function usePanelDrag({
  screenHeight,
  restingRatio,
  isFilling,
  isEnabled,
}: PanelDragOptions): PanelDrag {
  const [detent, setDetent] = useState<Detent>('resting');
  const [contentHeight, setContentHeight] = useState(Infinity);
  const [footerHeight, setFooterHeight] = useState(0);
  // Overrides the detent's limit during a drag and its snap animation.
  const dragHeight = useSharedValue<number | null>(null);

  // The largest share of the screen that the body and footer take.
  const ratios = {
    collapsed: 0,
    resting: restingRatio,
    expanded: EXPANDED_RATIO,
  };
  const getLimit = (name: Detent): number =>
    Math.max(
      name === 'collapsed' ? 0 : MIN_OPEN_BODY_HEIGHT,
      screenHeight * ratios[name] - footerHeight,
    );
  const getHeight = (name: Detent): number =>
    isFilling ? getLimit(name) : Math.min(contentHeight, getLimit(name));
  const limit = isEnabled
    ? getLimit(detent)
    : Math.max(0, screenHeight - footerHeight);
  const height = getHeight(detent);
  const maxHeight = getHeight('expanded');
  const isFullyOpen = height >= maxHeight;

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setDetent('expanded')),
      Keyboard.addListener('keyboardDidHide', () => setDetent('resting')),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  function snapToDetent(target: Detent): void {
    setDetent(target);
    dragHeight.set(dragHeight.get() ?? height);
    dragHeight.set(
      withTiming(getHeight(target), { duration: SNAP_DURATION_MS }, isDone => {
        if (isDone) {
          dragHeight.set(null);
        }
      }),
    );
  }

  function snapToNearest(releaseHeight: number): void {
    const getDistance = (name: Detent): number =>
      Math.abs(getHeight(name) - releaseHeight);
    const detents: Detent[] = ['resting', 'collapsed', 'expanded'];
    snapToDetent(
      detents.reduce((nearest, name) =>
        getDistance(name) < getDistance(nearest) ? name : nearest,
      ),
    );
  }

  function togglePanel(): void {
    if (detent === 'resting') {
      snapToDetent(isFullyOpen ? 'collapsed' : 'expanded');
    } else {
      snapToDetent('resting');
    }
  }

  const pan = usePanGesture({
    activeOffsetY: [-6, 6],
    onUpdate: ({ translationY }) => {
      'worklet';
      dragHeight.set(Math.min(maxHeight, Math.max(0, height - translationY)));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      const travel = translationY + velocityY * FLING_PROJECTION_S;
      scheduleOnRN(snapToNearest, height - travel);
    },
  });
  const tap = useTapGesture({
    onActivate: () => {
      'worklet';
      scheduleOnRN(togglePanel);
    },
  });
  const gesture = useCompetingGestures(pan, tap);
  const bodyStyle = useAnimatedStyle<ViewStyle>(() => {
    const bodyLimit = dragHeight.get() ?? limit;
    return { maxHeight: bodyLimit, height: isFilling ? bodyLimit : 'auto' };
  });

  return {
    gesture,
    bodyStyle,
    isClipped: contentHeight > limit,
    isFullyOpen,
    togglePanel,
    setContentHeight,
    setFooterHeight,
  };
}
