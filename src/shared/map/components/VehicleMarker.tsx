import type { LatLon } from '@furrowline/contracts';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { MAP_COLORS } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { useMapViewport } from '../mapContext';
import {
  computeMetresPerPoint,
  projectToScreen,
  type ScreenPoint,
} from '../projection';

/** The drawing is in decimetres, with the rear axle's centre at the origin. */
const UNITS_PER_METRE = 10;
const HALF_LENGTH = 32;
const MIN_HALF_WIDTH = 12;
/** Points per drawing unit below which the tractor stops shrinking with the map. */
const MIN_SCALE = 0.8;
const MAX_SCALE = 4;
const MAX_WIDTH = 1600;

interface VehicleMarkerProps {
  /** The centre of the rear axle. */
  position: LatLon;
  headingDeg: number;
  implementWidthM?: number;
  /** Greys the tractor: its position is the last one known. */
  isStale?: boolean;
  /** Draws the tractor here instead of at `position`, while the camera follows it. */
  screenPoint?: ScreenPoint;
}

interface DrawingProps {
  scale: number;
  implementWidth: number;
  color: string;
}

const VehicleDrawing = memo(function Drawing({
  scale,
  implementWidth,
  color,
}: DrawingProps): ReactElement {
  const halfWidth = Math.max(MIN_HALF_WIDTH, implementWidth / 2 + 1);
  return (
    <Svg
      width={2 * halfWidth * scale}
      height={2 * HALF_LENGTH * scale}
      viewBox={[-halfWidth, -HALF_LENGTH, 2 * halfWidth, 2 * HALF_LENGTH].join(
        ' ',
      )}
      style={styles.drawing}
    >
      <G fill={MAP_COLORS.outline} stroke={MAP_COLORS.pass} strokeWidth={0.7}>
        <Rect x={-10.5} y={-6.5} width={4.6} height={13} rx={1.6} />
        <Rect x={5.9} y={-6.5} width={4.6} height={13} rx={1.6} />
        <Rect x={-8.6} y={-23} width={3.4} height={8.5} rx={1.3} />
        <Rect x={5.2} y={-23} width={3.4} height={8.5} rx={1.3} />
      </G>
      <G fill={color} stroke={MAP_COLORS.outline} strokeWidth={0.8}>
        {implementWidth > 0 && (
          <>
            <Path d="M-2 4h4l2 6h-8z" fill={MAP_COLORS.outline} />
            <Rect
              x={-implementWidth / 2}
              y={9}
              width={implementWidth}
              height={4.5}
              rx={1}
            />
          </>
        )}
        <Path d="M-4.6 -9v-15q0 -4 4.6 -5.5q4.6 1.5 4.6 5.5v15z" />
        <Rect
          x={-6.4}
          y={-10.5}
          width={12.8}
          height={15.5}
          rx={3}
          fill={MAP_COLORS.pass}
        />
      </G>
      <Path d="M0 -7l4 7.5h-8z" fill={MAP_COLORS.marker} />
    </Svg>
  );
});

/** The tractor seen from above, with its implement at true width. */
export function VehicleMarker({
  position,
  headingDeg,
  implementWidthM = 0,
  isStale,
  screenPoint,
}: VehicleMarkerProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const viewport = useMapViewport();
  const { x, y } = screenPoint ?? projectToScreen(viewport, position);
  // Rounded so that a change of latitude alone does not redraw the SVG.
  const metresPerPoint = Number(
    computeMetresPerPoint(position.lat, viewport.zoom).toPrecision(3),
  );
  const trueScale = 1 / (metresPerPoint * UNITS_PER_METRE);
  const scale = Math.min(
    MAX_SCALE,
    Math.max(MIN_SCALE * theme.scale, trueScale),
  );
  // An enlarged tractor keeps an implement of up to its own width in proportion.
  const implementWidth = Math.max(
    Math.min(implementWidthM / metresPerPoint, MAX_WIDTH) / scale,
    Math.min(implementWidthM * UNITS_PER_METRE, 2 * MIN_HALF_WIDTH),
  );
  const transform = [
    { translateX: x },
    { translateY: y },
    { rotate: `${headingDeg - viewport.bearingDeg}deg` },
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.vehicle')}
      style={[styles.marker, { transform }]}
    >
      <VehicleDrawing
        scale={scale}
        implementWidth={implementWidth}
        color={isStale ? MAP_COLORS.grid : MAP_COLORS.activePass}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: -HALF_LENGTH,
    left: -HALF_LENGTH,
    width: 2 * HALF_LENGTH,
    height: 2 * HALF_LENGTH,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  drawing: { flexShrink: 0 },
});
