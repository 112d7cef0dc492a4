import type { LatLon } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { MAP_COLORS } from '../../constants/theme';
import { createStyles, useTheme } from '../../context/theme';
import { MapAnchor } from './MapAnchor';

export interface MarkerSymbolProps {
  /** One or two characters, such as "A". A symbol with neither text nor icon is a dot. */
  text?: string;
  icon?: IconName;
  color?: keyof typeof MAP_COLORS;
  /** Shrinks a dot, as for the midpoint of an edge. */
  isSmall?: boolean;
}

export function MarkerSymbol({
  text,
  icon,
  color = 'marker',
  isSmall,
}: MarkerSymbolProps): ReactElement {
  const styles = useStyles();
  const contentColor = color === 'marker' ? 'onPrimary' : 'onStatus';
  return (
    <View
      style={[
        styles.dot,
        isSmall && styles.small,
        !!(text || icon) && styles.badge,
        { backgroundColor: MAP_COLORS[color] },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      {!!text && (
        <Text
          variant="bodyStrong"
          color={contentColor}
          allowFontScaling={false}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

export interface MapMarkerProps extends MarkerSymbolProps {
  position: LatLon;
  /** Accessibility label. */
  label: string;
}

/** A labelled point that lets taps through to the map. It is a view, so it needs no map glyphs. */
export function MapMarker({
  position,
  label,
  ...symbolProps
}: MapMarkerProps): ReactElement {
  const { sizes } = useTheme();
  return (
    <MapAnchor position={position} size={sizes.touchTarget}>
      <View accessible role="img" aria-label={label}>
        <MarkerSymbol {...symbolProps} />
      </View>
    </MapAnchor>
  );
}

const useStyles = createStyles(({ radii, scale }) => ({
  dot: {
    width: 20 * scale,
    height: 20 * scale,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: MAP_COLORS.pass,
    borderRadius: radii.pill,
  },
  small: { width: 12 * scale, height: 12 * scale },
  badge: { width: 30 * scale, height: 30 * scale },
}));
