import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { Text } from '../../../shared/components/Text';
import { createStyles, useTheme } from '../../../shared/context/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useDriveState } from '../hooks/useDriveState';

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** Speed noise at the limit must not turn the ring red. */
const OVERSPEED_MARGIN_KMH = 0.5;

/** The speed, in a ring that is full at the machine's maximum. */
export function SpeedRing(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatValue, getUnit } = useFormatter();
  const speedKmh = useDriveState(
    ({ status }) => status && Math.round(status.speedKmh * 10) / 10,
  );
  const maxSpeedKmh = useDriveState(
    ({ job }) => job?.snapshot.vehicle.maxSpeedKmh ?? Infinity,
  );
  const isOverspeed = (speedKmh ?? 0) > maxSpeedKmh + OVERSPEED_MARGIN_KMH;
  const value = formatValue('speed', speedKmh);
  const { suffix } = getUnit('speed');
  return (
    <View
      accessible
      role="img"
      aria-label={t('drive.speed', { speed: value + suffix })}
      style={styles.ring}
    >
      <Svg viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <G fill="none" strokeWidth={6} transform="rotate(90)">
          <Circle r={RADIUS} stroke={colors.border} />
          <Circle
            r={RADIUS}
            stroke={isOverspeed ? colors.danger : colors.mapAccent}
            strokeDasharray={[
              ((speedKmh ?? 0) / maxSpeedKmh) * CIRCUMFERENCE,
              CIRCUMFERENCE,
            ]}
          />
        </G>
      </Svg>
      <Text
        variant="numeralSmall"
        color={isOverspeed ? 'dangerText' : 'text'}
        allowFontScaling={false}
        style={styles.value}
        testID="speed"
      >
        {value}
      </Text>
      <Text
        variant="captionStrong"
        color="secondaryText"
        allowFontScaling={false}
      >
        {suffix.trim()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, scale }) => ({
  ring: {
    width: 84 * scale,
    height: 84 * scale,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.mapPanel,
  },
  value: { fontSize: 26 * scale, lineHeight: 28 * scale },
}));
