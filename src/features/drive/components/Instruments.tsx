import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../../shared/components/Stack';
import { createStyles } from '../../../shared/context/theme';
import { useDriveState } from '../hooks/useDriveState';
import { ApproachGuide } from './ApproachGuide';
import { LightBar } from './LightBar';
import { SpeedRing } from './SpeedRing';

/** The light bar, or the way to the next pass, beside the speed. */
export function Instruments(): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const hasApproach = useDriveState(state => !!state.guidance?.approach);
  return (
    <Row style={styles.row}>
      <View style={styles.card}>
        {isFocused && (hasApproach ? <ApproachGuide /> : <LightBar />)}
      </View>
      {isFocused && <SpeedRing />}
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, scale }) => ({
  row: { pointerEvents: 'none' },
  card: {
    flex: 1,
    height: 96 * scale,
    justifyContent: 'center',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.mapPanel,
  },
}));
