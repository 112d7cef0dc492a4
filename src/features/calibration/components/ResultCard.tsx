import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalibrationValues } from '../../../domain/calibration/calibrationSession';
import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Stack';
import { Statistic } from '../../../shared/components/Statistic';
import { useFormatter } from '../../../shared/hooks/useFormatter';

export function ResultCard({
  values,
}: {
  values: Partial<CalibrationValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();

  function renderValue(name: keyof CalibrationValues): ReactElement {
    const valueDeg = values[name];
    return (
      <Statistic
        testID={`calibration-${name}`}
        label={t(`calibration.value.${name}`)}
        color={valueDeg === undefined ? 'secondaryText' : 'successText'}
        value={formatQuantity('angle', valueDeg)}
      />
    );
  }

  return (
    <Card>
      <Row align="flex-end">
        {renderValue('steerCentreDeg')}
        {renderValue('headingBiasDeg')}
      </Row>
      <Row align="flex-end">
        {renderValue('leftLimitDeg')}
        {renderValue('rightLimitDeg')}
      </Row>
    </Card>
  );
}
