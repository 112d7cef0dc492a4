import { Button as GluestackButton } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../constants/theme';
import { createStyles, useTheme } from '../context/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  positive: 'onStatus',
  warning: 'onStatus',
  negative: 'onFault',
  destructive: 'dangerText',
  link: 'accentText',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `negative` is filled red; `destructive` is outlined red. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Uses the 64-point height of the drive controls. */
  isLarge?: boolean;
  /** Takes an equal share of a `Row`. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge,
  isFlexible,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
  testID,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <GluestackButton
      {...{ action: variant }}
      aria-label={accessibilityLabel}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        isLarge && styles.large,
        isFlexible && styles.flexible,
        (isDisabled || isLoading) && styles.disabled,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={isLarge ? 28 : 20} />
      )}
      <Text
        variant={isLarge ? 'subheading' : 'bodyStrong'}
        color={color}
        isCentered
      >
        {label}
      </Text>
    </GluestackButton>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes }) => ({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  // Not gluestack's `:disabled`, which reverts to its state at mount when the theme changes.
  disabled: { opacity: 0.45 },
  large: { minHeight: sizes.driveControl },
  flexible: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
}));
