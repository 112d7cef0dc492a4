import {
  useLayoutEffect,
  type Context,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { blockSecondTap, DoubleTapGuard } from './DoubleTapGuard';

interface ModalLayerProps extends PropsWithChildren {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
}

// React Native's TypeScript definitions omit this static.
const { Context: ScrollViewContext } = ScrollView as typeof ScrollView & {
  Context: Context<unknown>;
};

/**
 * An iOS `Modal` is a presented view controller. While one is open or closing, UIKit
 * drops the next presentation, such as a confirmation or the share sheet after a menu.
 */
function WindowOverlay({
  children,
  onRequestClose,
}: ModalLayerProps): ReactElement {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {/* As in `Modal`, a list here is not nested in the screen's scroll view. */}
        <ScrollViewContext value={null}>{children}</ScrollViewContext>
      </View>
    </FullWindowOverlay>
  );
}

function TransparentModal(props: ModalLayerProps): ReactElement {
  return <Modal transparent {...props} />;
}

const PlatformLayer = Platform.OS === 'ios' ? WindowOverlay : TransparentModal;

/** Shows its children over the whole window. Layers may be nested, stacked and swapped. */
export function ModalLayer({
  children,
  onRequestClose,
}: ModalLayerProps): ReactElement {
  useLayoutEffect(() => {
    blockSecondTap();
    return blockSecondTap;
  }, []);
  return (
    <PlatformLayer onRequestClose={onRequestClose}>
      <DoubleTapGuard>{children}</DoubleTapGuard>
    </PlatformLayer>
  );
}
