import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Stack';
import { Statistic } from '../../../shared/components/Statistic';
import { createStyles } from '../../../shared/context/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useDriveState } from '../hooks/useDriveState';

const BEARING_STEP_DEG = 5;

/** The distance and direction to the next pass, as seen from the seat. */
export function ApproachGuide(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatQuantity } = useFormatter();
  const guide = useDriveState(({ guidance }) => {
    const approach = guidance?.approach;
    return (
      approach && {
        passNumber: approach.passNumber,
        distance: formatQuantity('distance', approach.distanceM),
        bearingDeg:
          Math.round(approach.relativeBearingDeg / BEARING_STEP_DEG) *
          BEARING_STEP_DEG,
      }
    );
  });
  if (!guide) {
    return null;
  }
  return (
    <Row gap="md" style={styles.guide}>
      <View style={{ transform: [{ rotate: `${guide.bearingDeg}deg` }] }}>
        <Icon name="arrow-up-bold" size={56} color="mapAccent" />
      </View>
      <Statistic
        isLarge
        label={t('drive.approach', { passNumber: guide.passNumber })}
        value={guide.distance}
        testID="approach-distance"
      />
    </Row>
  );
}

const useStyles = createStyles(({ scale }) => ({
  guide: { width: '100%', maxWidth: 240 * scale, alignSelf: 'center' },
}));
