import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';
import type { ColorName } from '../constants/theme';
import { useTheme } from '../context/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  /** Size on a phone; tablets scale it. */
  size?: number;
  color?: ColorName;
}

/** A decorative glyph, hidden from screen readers. */
export const Icon = memo(function ThemedIcon({
  name,
  size = 22,
  color = 'text',
}: IconProps): ReactElement {
  const { colors, scale } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size * scale}
      color={colors[color]}
    />
  );
});
