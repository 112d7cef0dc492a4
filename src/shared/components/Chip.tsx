import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../constants/theme';
import { createStyles, useTheme } from '../context/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
  neutral: 'secondaryText',
  info: 'accentText',
  success: 'successText',
  warning: 'warningText',
  danger: 'dangerText',
} as const satisfies Record<string, ColorName>;

export interface ChipProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconName;
  testID?: string;
}

/** A status pill, legible on cards and over the map. */
export const Chip = memo(function StatusChip({
  label,
  tone = 'neutral',
  icon,
  testID,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = TONE_COLORS[tone];
  const borderColor = colors[tone === 'neutral' ? 'border' : color];
  return (
    <View style={[styles.chip, { borderColor }]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        testID={testID}
      >
        {label}
      </Text>
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderWidth: 1,
    borderRadius: radii.panel,
    backgroundColor: colors.background,
  },
}));
