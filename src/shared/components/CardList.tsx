import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, useTheme } from '../context/theme';
import { CardCellContext } from './Card';

/** In points: FlashList's default on a phone, which it doubles in a browser. */
const DRAW_DISTANCE = 250;

interface CardListProps<T>
  extends Pick<
    FlashListProps<T>,
    | 'ListHeaderComponent'
    | 'ListFooterComponent'
    | 'ListEmptyComponent'
    | 'onEndReached'
    | 'onRefresh'
    | 'refreshing'
    | 'numColumns'
  > {
  items: readonly T[];
  renderCard: (item: T) => ReactElement;
}

/** A browser delivers layout events late, and FlashList's handler from before a deletion throws. */
function Cell({ onLayout, ...props }: ViewProps): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return (
    <View {...props} onLayout={event => currentHandler.current?.(event)} />
  );
}

/** After a rotation to one column, FlashList keeps each grid row's height as `minHeight`. */
function SingleColumnCell({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <Cell {...props} style={[style, styles.singleColumnCell]} />;
}

/**
 * A recycling list of cards, in two columns on a landscape tablet. A covered
 * screen has no height, where FlashList would mount every row, so the list
 * unmounts on blur and restores its position on focus.
 */
export function CardList<T extends { id: string }>({
  items,
  renderCard,
  numColumns,
  ...listProps
}: CardListProps<T>): ReactElement | null {
  const styles = useStyles();
  const { isTablet, isLandscape } = useTheme();
  const firstVisibleIndex = useRef(0);
  if (!useIsFocused()) {
    return null;
  }
  const restoredIndex = Math.min(firstVisibleIndex.current, items.length - 1);
  const columnCount = numColumns ?? (isTablet && isLandscape ? 2 : 1);
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View style={styles.cardCell}>
          <CardCellContext value>{renderCard(item)}</CardCellContext>
        </View>
      )}
      CellRendererComponent={columnCount > 1 ? Cell : SingleColumnCell}
      drawDistance={DRAW_DISTANCE}
      numColumns={columnCount}
      initialScrollIndex={restoredIndex > 0 ? restoredIndex : undefined}
      onViewableItemsChanged={({ viewableItems }) => {
        firstVisibleIndex.current =
          viewableItems[0]?.index ?? firstVisibleIndex.current;
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.cell}
      ListFooterComponentStyle={styles.cell}
      {...listProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { padding: spacing.md - spacing.xs },
  cell: { padding: spacing.xs },
  singleColumnCell: { minHeight: 0 },
  cardCell: { flexGrow: 1, padding: spacing.xs },
}));
