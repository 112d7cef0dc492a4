import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useServices } from '../../../shared/context/services';
import { createStyles } from '../../../shared/context/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useDriveState } from '../hooks/useDriveState';
import { useNudgeLabel } from '../hooks/useNudgeLabel';

const STEPS = [
  { deltaCm: -10, icon: 'chevron-double-left' },
  { deltaCm: -1, icon: 'chevron-left' },
  { deltaCm: 1, icon: 'chevron-right' },
  { deltaCm: 10, icon: 'chevron-double-right' },
] as const;

export function NudgeControls(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { jobController } = useServices();
  const { formatQuantity } = useFormatter();
  const formatNudge = useNudgeLabel();
  const hasPosition = useDriveState(state => state.guidance !== null);
  const isClamped = useDriveState(state => state.isNudgeClamped);
  return (
    <Column>
      {isClamped && (
        <Text variant="caption" color="warningText">
          {t('drive.nudge.clamped')}
        </Text>
      )}
      <Row align="stretch">
        {STEPS.map(({ deltaCm, icon }) => (
          <Touchable
            key={deltaCm}
            aria-label={formatNudge(deltaCm)}
            onPress={() => jobController.nudgeRoute(deltaCm / 100)}
            style={styles.step}
          >
            <Icon name={icon} size={26} color="mapAccent" />
            <Text variant="captionStrong">
              {formatQuantity('offset', Math.abs(deltaCm))}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Row align="stretch">
        <Button
          isFlexible
          variant="secondary"
          label={t('drive.nudge.moveHere')}
          isDisabled={!hasPosition}
          onPress={jobController.moveRouteToMachine}
        />
        <Button
          variant="secondary"
          label={t('drive.nudge.reset')}
          onPress={jobController.resetNudge}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  step: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.mapAccent,
    borderRadius: radii.card,
  },
}));
