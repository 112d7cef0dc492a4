import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  isStepComplete,
  RUN_LENGTHS_M,
  type CalibrationSession,
} from '../../../domain/calibration/calibrationSession';
import { Card } from '../../../shared/components/Card';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Column } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import type { ColorName } from '../../../shared/constants/theme';
import { useTheme } from '../../../shared/context/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { CalibrationStore } from '../hooks/useCalibrationSession';

interface InstructionStyle {
  icon: IconName;
  color?: ColorName;
  runLengthM?: number;
}

const INSTRUCTIONS = {
  driveStraight: {
    icon: 'arrow-up-thick',
    runLengthM: RUN_LENGTHS_M.steeringCentre,
  },
  driveOut: { icon: 'arrow-up-thick', runLengthM: RUN_LENGTHS_M.headingBias },
  turnAround: { icon: 'arrow-u-down-left-bold' },
  driveBack: { icon: 'arrow-up-thick', runLengthM: RUN_LENGTHS_M.headingBias },
  steerLeft: { icon: 'rotate-left' },
  steerRight: { icon: 'rotate-right' },
  measured: { icon: 'check-circle', color: 'successText' },
  finished: { icon: 'check-circle', color: 'successText' },
  outOfRange: { icon: 'alert-octagon', color: 'dangerText' },
  inconsistent: { icon: 'alert-octagon', color: 'dangerText' },
} satisfies Record<string, InstructionStyle>;

function selectInstruction(
  session: CalibrationSession,
): keyof typeof INSTRUCTIONS {
  const { step, failure, values, outboundRun, run } = session;
  if (failure) {
    return failure;
  }
  if (isStepComplete(session)) {
    return step === 'wheelLimits' ? 'finished' : 'measured';
  }
  if (step === 'steeringCentre') {
    return 'driveStraight';
  }
  if (step === 'wheelLimits') {
    return values.leftLimitDeg ? 'steerRight' : 'steerLeft';
  }
  if (!outboundRun) {
    return 'driveOut';
  }
  return run ? 'driveBack' : 'turnAround';
}

/** Tells the driver what to do now, and how far the run has come. */
export function InstructionCard({
  store,
}: {
  store: CalibrationStore;
}): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatValue } = useFormatter();
  const { isShort } = useTheme();
  const name = useStore(store, selectInstruction);
  const drivenM = useStore(store, ({ run }) => Math.floor(run?.lengthM ?? 0));
  const {
    icon,
    color = 'accentText',
    runLengthM = 0,
  }: InstructionStyle = INSTRUCTIONS[name];
  const distance = formatQuantity('distance', runLengthM);
  return (
    <Card isHighlighted style={styles.card}>
      <Column align="center" gap="xs" aria-live="polite">
        {!(isShort && runLengthM > 0) && (
          <Icon name={icon} size={48} color={color} />
        )}
        <Text role="heading" variant="heading" isCentered>
          {t(`calibration.instruction.${name}.title`, { distance })}
        </Text>
        <Text color="secondaryText" isCentered>
          {t(`calibration.instruction.${name}.message`)}
        </Text>
      </Column>
      {runLengthM > 0 && (
        <>
          <Text variant="numeral" isCentered>
            {formatValue('distance', drivenM)} / {distance}
          </Text>
          <ProgressBar
            ratio={drivenM / runLengthM}
            label={t('calibration.progress')}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
});
