import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { createStyles } from '../context/theme';
import { useBottomInset } from '../hooks/useBottomInset';

interface ScreenProps extends PropsWithChildren {
  /** Stays in view below the content: the screen's main action. */
  footer?: ReactNode;
}

/** Fills the space under the header, clear of the keyboard and the home bar. */
export function Screen({ footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const containerRef = useRef<View>(null);
  // Banners and the header above the screen vary in height.
  const [windowOffset, setWindowOffset] = useState(0);
  return (
    <View
      ref={containerRef}
      style={[styles.fill, { paddingBottom }]}
      onLayout={() =>
        containerRef.current?.measureInWindow((_x, y) => setWindowOffset(y))
      }
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset}
        style={styles.fill}
      >
        <View style={styles.fill}>{children}</View>
        {!!footer && (
          <View style={styles.footer}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A `Screen` with one scrolling column of form width. */
export function ScrollScreen({ footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => {
  const column = {
    width: '100%',
    maxWidth: sizes.formWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  } as const;
  return {
    fill: { flex: 1 },
    content: { ...column, gap: spacing.md, paddingVertical: spacing.md },
    footer: { borderTopWidth: 1, borderColor: colors.border },
    footerContent: { ...column, gap: spacing.sm, paddingVertical: spacing.sm },
  };
});
