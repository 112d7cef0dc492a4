import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { createStyles, useTheme } from '../../context/theme';
import { usePanelDrag } from '../usePanelDrag';

const SIDE_PANEL_WIDTH = 380;
/** The side panel widens with the system text size, up to this factor. */
const MAX_SIDE_PANEL_SCALE = 1.3;
const GRIP_HEIGHT = 22;
const EDGE_WIDTH = 2;

export interface MapPanelProps extends PropsWithChildren {
  /** Stays in view below the content: the screen's actions. */
  footer?: ReactNode;
  /** `children` scroll by themselves, as a `CardList` does, and fill the panel. */
  hasOwnScroll?: boolean;
  /** The largest share of the screen that the sheet takes until it is dragged. */
  restingRatio?: number;
}

/** The values and actions of a map screen: a draggable sheet, or a side panel in landscape. */
export function MapPanel({
  screenHeight,
  footer,
  hasOwnScroll = false,
  restingRatio = 0.5,
  children,
}: MapPanelProps & { screenHeight: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLandscape, spacing } = useTheme();
  const { fontScale } = useWindowDimensions();
  const sideWidth =
    SIDE_PANEL_WIDTH * Math.min(Math.max(1, fontScale), MAX_SIDE_PANEL_SCALE);
  // A list brings its own padding.
  const sidePaddingTop = hasOwnScroll ? 0 : spacing.md;
  const sideHeight =
    screenHeight - 2 * spacing.sm - EDGE_WIDTH - sidePaddingTop;
  const drag = usePanelDrag({
    screenHeight: isLandscape ? sideHeight : screenHeight,
    restingRatio,
    isFilling: hasOwnScroll,
    isEnabled: !isLandscape,
  });
  return (
    <View
      style={
        isLandscape
          ? [styles.sideFrame, { width: sideWidth }]
          : styles.bottomFrame
      }
    >
      <View
        style={[
          styles.panel,
          isLandscape
            ? [styles.side, { paddingTop: sidePaddingTop }]
            : styles.bottom,
        ]}
      >
        <Animated.View style={[styles.body, drag.bodyStyle]}>
          {hasOwnScroll ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              onContentSizeChange={(_width, height) =>
                drag.setContentHeight(height)
              }
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
        <View
          onLayout={event =>
            drag.setFooterHeight(event.nativeEvent.layout.height)
          }
          style={!!footer && [styles.footer, drag.isClipped && styles.divider]}
        >
          {footer}
        </View>
      </View>
      {!isLandscape && (
        <GestureDetector gesture={drag.gesture}>
          <View
            accessible
            role="button"
            aria-label={t(
              drag.isFullyOpen ? 'map.collapsePanel' : 'map.expandPanel',
            )}
            onAccessibilityTap={drag.togglePanel}
            style={styles.gripTarget}
          >
            <View style={styles.grip} />
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  // The grip's touch target extends above the panel, into this frame's padding.
  bottomFrame: {
    maxHeight: '100%',
    marginTop: GRIP_HEIGHT - sizes.touchTarget,
    paddingTop: sizes.touchTarget - GRIP_HEIGHT,
    pointerEvents: 'box-none',
  },
  sideFrame: {
    maxWidth: '50%',
    margin: spacing.sm,
    marginRight: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    // Where even the footer does not fit, its last row stays in view.
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderTopWidth: EDGE_WIDTH,
    borderColor: colors.mapAccent,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.mapPanel,
  },
  bottom: { paddingTop: GRIP_HEIGHT - EDGE_WIDTH },
  side: { borderRadius: radii.panel },
  body: { flexShrink: 1, overflow: 'hidden' },
  content: {
    gap: spacing.sm + spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm + spacing.xs,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  divider: { borderColor: colors.border },
  gripTarget: {
    position: 'absolute',
    top: 0,
    left: '25%',
    width: '50%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 8,
  },
  grip: {
    width: 44,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
}));
