import type { PathMode } from '@furrowline/contracts';
import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isGeneratedMode } from '../../domain/planner/pathKinds';
import { Column, Row } from '../components/Stack';
import { Statistic } from '../components/Statistic';
import { useFormatter } from '../hooks/useFormatter';
import { PlanningProgress } from './PlanningProgress';
import type { RoutePreview } from './useRoutePreview';

const COLUMN_WEIGHTS = [10, 8, 10];
/** An estimate of this length or more omits its minutes, which would wrap. */
const MIN_ROUNDED_HOURS = 10;

interface RouteSummaryProps {
  mode: PathMode;
  preview: RoutePreview;
}

/** Has the same height with and without a plan, so that the controls nearby do not move. */
export function RouteSummary({
  mode,
  preview,
}: RouteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatDuration } = useFormatter();
  const { plan } = preview;
  const summary = plan?.summary;
  // Passes run both ways, so 180° reads as 0°.
  const passAngleDeg =
    plan && Number((plan.passHeadingDeg ?? 0).toFixed(1)) % 180;
  // Drive numbers the headland laps as passes too.
  const passCount = plan?.route.segments.reduce(
    (count, segment) => Math.max(count, segment.passNumber),
    0,
  );
  const hours = Math.round(
    (summary?.estimatedDurationMs ?? 0) / millisecondsInHour,
  );
  const rows = [
    [
      isGeneratedMode(mode)
        ? [
            'pass-angle',
            t('paths.summary.passAngle'),
            formatQuantity('angle', passAngleDeg),
          ]
        : [
            'line-length',
            t('paths.summary.lineLength'),
            formatQuantity('length', summary?.referenceLengthM),
          ],
      [
        'pass-count',
        t('paths.summary.passes'),
        formatQuantity('scalar', passCount),
      ],
      [
        'pass-spacing',
        t('paths.summary.spacing'),
        formatQuantity('dimension', plan?.spacingM),
      ],
    ],
    [
      [
        'total-length',
        t('paths.summary.totalLength'),
        formatQuantity('distance', summary?.totalLengthM),
      ],
      [
        'coverage-ratio',
        t('paths.summary.covered'),
        formatQuantity('ratio', summary?.coverageRatio),
      ],
      [
        'estimated-time',
        t('paths.summary.time'),
        hours < MIN_ROUNDED_HOURS
          ? formatDuration(summary?.estimatedDurationMs)
          : t('paths.summary.hours', { hours }),
      ],
    ],
  ];
  return (
    <PlanningProgress preview={preview}>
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
    </PlanningProgress>
  );
}
