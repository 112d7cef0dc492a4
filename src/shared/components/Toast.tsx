import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../context/theme';
import { Banner, type BannerProps } from './Banner';

const READING_MS_PER_CHARACTER = 80;

export interface ToastContent {
  message: string;
  tone: BannerProps['tone'];
}

interface ToastProps {
  content: ToastContent;
  onExpire: (content: null) => void;
}

/** A transient message over the tab bar. Touches pass through it. */
export function Toast({ content, onExpire }: ToastProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    if (content.tone !== 'success') {
      // The keyboard would cover the message.
      Keyboard.dismiss();
    }
    const durationMs = Math.max(
      content.tone === 'success' ? 2500 : 6000,
      content.message.length * READING_MS_PER_CHARACTER,
    );
    const timer = setTimeout(() => onExpire(null), durationMs);
    return () => clearTimeout(timer);
  }, [content, onExpire]);
  return (
    <View style={[styles.toast, { bottom }]}>
      <Banner tone={content.tone} title={content.message} testID="toast" />
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    padding: spacing.sm,
    pointerEvents: 'none',
  },
}));
