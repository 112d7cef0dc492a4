import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { normalizeHeadingDeg } from '../../../domain/geodesy/angles';
import { Chip } from '../../../shared/components/Chip';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Stack';
import { Statistic } from '../../../shared/components/Statistic';
import { createStyles } from '../../../shared/context/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useDriveState } from '../hooks/useDriveState';

const ARROW_STEP_DEG = 5;
/** Clockwise from straight ahead. */
const DIRECTION_ICONS: IconName[] = [
  'arrow-up-thick',
  'arrow-top-right-thick',
  'arrow-right-thick',
  'arrow-bottom-right-thick',
  'arrow-down-thick',
  'arrow-bottom-left-thick',
  'arrow-left-thick',
  'arrow-top-left-thick',
];
const ICON_STEP_DEG = 360 / DIRECTION_ICONS.length;

interface ApproachDisplay {
  passNumber: number;
  distance: string;
  /** From the machine's heading, within [0, 360). */
  bearingDeg: number;
}

function useApproach(bearingStepDeg: number): ApproachDisplay | null {
  const { formatQuantity } = useFormatter();
  return useDriveState(({ guidance }) => {
    if (!guidance?.approach) {
      return null;
    }
    const { passNumber, distanceM, relativeBearingDeg } = guidance.approach;
    const stepCount = Math.round(relativeBearingDeg / bearingStepDeg);
    return {
      passNumber,
      distance: formatQuantity('distance', distanceM),
      bearingDeg: normalizeHeadingDeg(stepCount * bearingStepDeg),
    };
  });
}

/** The distance and direction to the next pass, as seen from the seat. */
export function ApproachGuide(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const approach = useApproach(ARROW_STEP_DEG);
  return (
    approach && (
      <Row gap="md" style={styles.guide}>
        <View style={{ transform: [{ rotate: `${approach.bearingDeg}deg` }] }}>
          <Icon name="arrow-up-bold" size={56} color="mapAccent" />
        </View>
        <Statistic
          isLarge
          label={t('drive.approach', { passNumber: approach.passNumber })}
          value={approach.distance}
          testID="approach-distance"
        />
      </Row>
    )
  );
}

export function ApproachPill(): ReactElement | null {
  const { t } = useTranslation();
  const approach = useApproach(ICON_STEP_DEG);
  return (
    approach && (
      <Chip
        tone="info"
        icon={DIRECTION_ICONS[approach.bearingDeg / ICON_STEP_DEG]}
        label={t('drive.approachPill', { distance: approach.distance })}
      />
    )
  );
}

const useStyles = createStyles(({ scale }) => ({
  guide: { width: '100%', maxWidth: 240 * scale, alignSelf: 'center' },
}));
