import type { LatLon } from '@furrowline/contracts';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { simplifyOutline } from '../../domain/boundary/outline';
import { createLocalPlane } from '../../domain/geodesy/localPlane';
import { computeBounds } from '../../domain/geometry';
import { createStyles, useTheme } from '../context/theme';

const VIEW_BOX = '-50 -50 100 100';
const OUTLINE_SIZE = 74;

/** Returns the SVG `points` of `outline`, north up and centred on the origin. */
function formatPolygonPoints(outline: readonly LatLon[]): string {
  const points = simplifyOutline(outline).map(
    createLocalPlane(outline[0]).toPoint,
  );
  const { minX, minY, maxX, maxY } = computeBounds(points);
  const scale = OUTLINE_SIZE / Math.max(maxX - minX, maxY - minY, 1);
  return points
    .flatMap(({ x, y }) => [x - (minX + maxX) / 2, (minY + maxY) / 2 - y])
    .map(coordinate => (coordinate * scale).toFixed(1))
    .join(' ');
}

interface FieldThumbnailProps {
  /** A boundary of any size, or a job's `outline`. */
  outline: readonly LatLon[];
}

/** The leading tile of a field or job card. */
export const FieldThumbnail = memo(function OutlineTile({
  outline,
}: FieldThumbnailProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.tile}>
      {outline.length > 0 && (
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Polygon
            points={formatPolygonPoints(outline)}
            fill={colors.warning}
            fillOpacity={0.25}
            stroke={colors.warningText}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, scale }) => ({
  tile: {
    width: 64 * scale,
    height: 64 * scale,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
