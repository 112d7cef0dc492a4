import type { Machine } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalibrationSample } from '../../../services/terminal/calibrationSample';
import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Stack';
import { Statistic } from '../../../shared/components/Statistic';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { ConnectionChip, FixChip } from '../../../shared/machines/MachineChips';
import { useTerminalStatus } from '../../../shared/machines/useTerminalState';

interface LiveValuesProps {
  machine: Machine;
  /** The centre measured in this session, from which the wheel angle is shown. */
  steerCentreDeg: number | undefined;
}

export function LiveValues(props: LiveValuesProps): ReactElement {
  const { terminalId } = props.machine;
  return (
    <Card>
      <Row isWrapping>
        <ConnectionChip terminalId={terminalId} />
        <FixChip terminalId={terminalId} />
      </Row>
      <SensorValues {...props} />
    </Card>
  );
}

function SensorValues({
  machine,
  steerCentreDeg = 0,
}: LiveValuesProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const status = useTerminalStatus(machine.terminalId);
  const sample = status && toCalibrationSample(status, machine);
  // Rounded before it wraps, so that 359.96 does not read 360.0.
  const headingDeg = status && Number(status.headingDeg.toFixed(1)) % 360;
  return (
    <Row align="flex-end">
      <Statistic
        testID="live-wheel-angle"
        label={t('calibration.live.wheelAngle')}
        value={formatQuantity(
          'angle',
          sample && sample.wheelAngleDeg - steerCentreDeg,
        )}
      />
      <Statistic
        label={t('calibration.live.heading')}
        value={formatQuantity('angle', headingDeg)}
      />
      <Statistic
        label={t('calibration.live.speed')}
        value={formatQuantity('speed', status?.speedKmh)}
      />
    </Row>
  );
}
