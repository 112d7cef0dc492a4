import { memo, type ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorName, TextVariant } from '../constants/theme';
import { createStyles, useTheme } from '../context/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export const Text = memo(function ThemedText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant.startsWith('numeral') ? 1.3 : 2}
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
});

const useStyles = createStyles(({ typography }) => ({
  ...typography,
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
}));
