import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import type { Theme } from '../constants/theme';
import { useTheme } from '../context/theme';

interface StackProps extends ViewProps {
  gap?: keyof Theme['spacing'] | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes an equal share of the parent's main axis. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'sm',
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  const { spacing } = useTheme();
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View {...props} style={[layout, isFlexible && styles.flexible, style]} />
  );
}

export function Row({
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      align="center"
      {...props}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
