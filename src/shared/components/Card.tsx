import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../context/theme';
import { Touchable } from './Touchable';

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
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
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
  highlighted: { backgroundColor: colors.card },
}));
