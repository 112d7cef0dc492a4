import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoutePlan } from '../../domain/planner';
import { Column, Row } from '../components/Stack';
import { Statistic } from '../components/Statistic';
import { useFormatter } from '../hooks/useFormatter';

const COLUMN_WEIGHTS = [10, 8, 10];

export function RouteSummary({ plan }: { plan: RoutePlan }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatDuration } = useFormatter();
  const { route, summary, spacingM, passHeadingDeg } = plan;
  // Passes run both ways, so 180° reads as 0°.
  const passAngleDeg = Number((passHeadingDeg ?? 0).toFixed(1)) % 180;
  // Drive numbers the headland laps as passes too.
  const passCount = route.segments.reduce(
    (count, segment) => Math.max(count, segment.passNumber),
    0,
  );
  const rows = [
    [
      summary.referenceLengthM === null
        ? [
            'pass-angle',
            t('paths.summary.passAngle'),
            formatQuantity('angle', passAngleDeg),
          ]
        : [
            'line-length',
            t('paths.summary.lineLength'),
            formatQuantity('length', summary.referenceLengthM),
          ],
      [
        'pass-count',
        t('paths.summary.passes'),
        formatQuantity('scalar', passCount),
      ],
      [
        'pass-spacing',
        t('paths.summary.spacing'),
        formatQuantity('dimension', spacingM),
      ],
    ],
    [
      [
        'total-length',
        t('paths.summary.totalLength'),
        formatQuantity('distance', summary.totalLengthM),
      ],
      [
        'coverage-ratio',
        t('paths.summary.covered'),
        formatQuantity('ratio', summary.coverageRatio),
      ],
      [
        'estimated-time',
        t('paths.summary.time'),
        formatDuration(summary.estimatedDurationMs),
      ],
    ],
  ];
  return (
    <Column>
      {rows.map((cells, rowIndex) => (
        <Row key={rowIndex} align="flex-start">
          {cells.map(([testID, label, value], columnIndex) => (
            <Row key={testID} style={{ flex: COLUMN_WEIGHTS[columnIndex] }}>
              <Statistic testID={testID} label={label} value={value} />
            </Row>
          ))}
        </Row>
      ))}
    </Column>
  );
}
