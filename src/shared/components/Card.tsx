import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../context/theme';
import { Touchable } from './Touchable';

/** True in the cell of a list, where a card grows to the height of its row. */
export const CardCellContext = createContext(false);

interface CardProps extends PropsWithChildren {
  /** Makes the whole card a button, so it must not contain another one. */
  onPress?: () => void;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  onPress,
  isHighlighted,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const isInCell = useContext(CardCellContext);
  const cardStyle = [
    styles.card,
    isInCell && styles.stretched,
    isHighlighted && styles.highlighted,
    style,
  ];
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  stretched: { flexGrow: 1 },
  highlighted: { backgroundColor: colors.card },
}));
