import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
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
export function Icon({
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
}
