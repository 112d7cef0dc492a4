import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../../domain/units/units';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { createStyles, useTheme } from '../../../shared/context/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useDriveState } from '../hooks/useDriveState';
import {
  getErrorTone,
  getLineSide,
  LIGHT_THRESHOLDS_CM,
  type Side,
} from '../utils/lightBarScale';

/** Below this error, a unit larger than the centimetre shows one decimal. */
const MAX_FRACTIONAL_ERROR_CM = 25;

/** The cross-track error. The lights and the arrow point to the line. */
export function LightBar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const unit = useFormatter().getUnit('offset');
  const crossTrackCm = useDriveState(({ guidance }) => {
    const errorCm = guidance?.crossTrackCm ?? null;
    return errorCm === null ? null : Math.round(errorCm);
  });
  const isKnown = crossTrackCm !== null;
  const errorCm = Math.abs(crossTrackCm ?? 0);
  const lineSide = getLineSide(crossTrackCm ?? 0);
  const textColor = `${getErrorTone(errorCm)}Text` as const;
  const fractionDigits =
    unit.size > 1 && errorCm <= MAX_FRACTIONAL_ERROR_CM ? 1 : 0;
  const value = isKnown
    ? formatNumber(errorCm, { ...unit, fractionDigits, isTrimmed: false })
    : '–';

  const renderLights = (side: Side): ReactElement => (
    <View style={[styles.lights, styles[side]]}>
      {LIGHT_THRESHOLDS_CM.map(thresholdCm => (
        <View
          key={thresholdCm}
          style={[
            styles.light,
            side === lineSide &&
              errorCm >= thresholdCm && {
                backgroundColor: colors[getErrorTone(thresholdCm)],
              },
          ]}
        />
      ))}
    </View>
  );
  const renderArrow = (side: Side): ReactElement => (
    <View style={side !== lineSide && styles.hidden}>
      <Icon name={`arrow-${side}-bold`} size={40} color={textColor} />
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t(
        `drive.lightBar.${isKnown ? lineSide ?? 'centre' : 'unknown'}`,
        { distance: value + unit.suffix },
      )}
    >
      <View style={styles.strip}>
        {renderLights('left')}
        <View
          style={[styles.centreLight, isKnown && !lineSide && styles.centreLit]}
        />
        {renderLights('right')}
      </View>
      <Row gap="none" justify="space-between">
        {renderArrow('left')}
        <Row gap="xs" align="baseline">
          <Text
            variant="numeralLarge"
            color={isKnown ? textColor : 'secondaryText'}
            allowFontScaling={false}
            style={styles.value}
            testID="cross-track-error"
          >
            {value}
          </Text>
          <Text
            variant="bodyStrong"
            color="secondaryText"
            allowFontScaling={false}
          >
            {unit.suffix.trim()}
          </Text>
        </Row>
        {renderArrow('right')}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, scale }) => {
  const gap = 3 * scale;
  const light = { borderRadius: gap, backgroundColor: colors.border };
  return {
    strip: { flexDirection: 'row', gap, height: 14 * scale },
    lights: { flex: 4, gap },
    left: { flexDirection: 'row-reverse' },
    right: { flexDirection: 'row' },
    light: { ...light, flex: 1 },
    centreLight: { ...light, flex: 1 },
    centreLit: { backgroundColor: colors.success },
    value: { lineHeight: 68 * scale, includeFontPadding: false },
    hidden: { opacity: 0 },
  };
});
