import type { ReactElement } from 'react';
import type { ColorName } from '../constants/theme';
import { createStyles } from '../context/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  filled: 'onPrimary',
  outlined: 'accentText',
  map: 'mapAccent',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** Accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant]]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  plain: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1, borderColor: colors.inputBorder },
  map: {
    borderWidth: 1.5,
    borderColor: colors.mapAccent,
    backgroundColor: colors.mapPanel,
  },
}));
