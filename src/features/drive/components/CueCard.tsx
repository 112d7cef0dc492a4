import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CueKind } from '../../../domain/guidance/guidance';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { createStyles } from '../../../shared/context/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useDriveState } from '../hooks/useDriveState';

const CUE_ICONS: Record<CueKind, IconName> = {
  endOfPass: 'arrow-u-down-right-bold',
  liftImplement: 'arrow-expand-up',
  lowerImplement: 'arrow-collapse-down',
  reverse: 'alpha-r-box',
  forward: 'alpha-f-box',
};

/** What the operator must do next, or the alarm for a predicted crossing. */
export function CueCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatQuantity } = useFormatter();
  const crossing = useDriveState(state => state.guidance?.predictedCrossing);
  const cue = useDriveState(
    ({ guidance }) =>
      guidance?.cue && {
        kind: guidance.cue.kind,
        distance: formatQuantity('distance', guidance.cue.distanceM),
      },
  );
  if (crossing) {
    return (
      <Row
        role="alert"
        testID="crossing-alarm"
        style={[styles.card, styles.alarm]}
      >
        <Icon name="alert-octagon" size={32} color="onFault" />
        <Text variant="heading" color="onFault">
          {t(`job.crossing.${crossing}`)}
        </Text>
      </Row>
    );
  }
  if (!cue) {
    return null;
  }
  return (
    <Row testID="cue" style={styles.card}>
      <Icon name={CUE_ICONS[cue.kind]} size={32} color="onPrimary" />
      <Text
        aria-live="polite"
        variant="subheading"
        color="onPrimary"
        style={styles.label}
      >
        {t(`job.cue.${cue.kind}`)}
      </Text>
      <Text variant="numeralSmall" color="onPrimary" style={styles.distance}>
        {cue.distance}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: {
    paddingHorizontal: spacing.sm + spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  alarm: { backgroundColor: colors.fault },
  label: { flex: 1 },
  distance: { flexShrink: 0 },
}));
