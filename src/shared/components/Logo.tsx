import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { PALETTES } from '../constants/theme';
import { useTheme } from '../context/theme';

/** The app's mark: three passes joined by two turns. `size` is that on a phone. */
export function Logo({ size = 88 }: { size?: number }): ReactElement {
  const sideLength = size * useTheme().scale;
  const { card, success, mapAccent } = PALETTES.dark;
  return (
    <Svg width={sideLength} height={sideLength} viewBox="18 18 72 72">
      <Rect x={18} y={18} width={72} height={72} rx={16} fill={card} />
      <G
        fill="none"
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M37 72V44a7.5 7.5 0 0 1 15 0v20.5" stroke={success} />
        <Path
          d="M52 64.5a7.5 7.5 0 0 0 15 0V37m-6 6l6-6 6 6"
          stroke={mapAccent}
        />
      </G>
    </Svg>
  );
}
