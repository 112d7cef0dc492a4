import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import type { PassError } from '../../../domain/history/passErrors';
import { Section } from '../../../shared/components/Section';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useTheme } from '../../../shared/context/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';

const CHART_HEIGHT = 88;
const MAX_BAR_WIDTH = 28;
const MIN_SELECTED_BAR_WIDTH = 2;
/** Keeps errors of a few millimetres from filling the chart. */
const MIN_SCALE_CM = 3;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PassErrorChartProps {
  /** Not empty. */
  passErrors: readonly PassError[];
  avgErrorCm: number;
}

/** One bar per pass under a line at the job's average. The worst pass is read out until another is touched. */
export function PassErrorChart({
  passErrors,
  avgErrorCm,
}: PassErrorChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scale } = useTheme();
  const { formatQuantity } = useFormatter();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const errorsCm = passErrors.map(pass => pass.avgErrorCm);
  const maxErrorCm = Math.max(...errorsCm);
  const lastIndex = passErrors.length - 1;
  const selectedIndex = Math.max(
    0,
    Math.min(lastIndex, touchedIndex ?? errorsCm.indexOf(maxErrorCm)),
  );
  const height = CHART_HEIGHT * scale;
  const pitch = width / passErrors.length;
  const barWidth = Math.min(0.75 * pitch, MAX_BAR_WIDTH);
  const toY = (errorCm: number): number =>
    (height - 1) *
    (1 - errorCm / Math.max(maxErrorCm, avgErrorCm, MIN_SCALE_CM));
  const formatBar = (index: number): string =>
    `M${(index + 0.5) * pitch} ${height}V${toY(errorsCm[index])}`;
  const selectTouchedBar = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedIndex(Math.floor(nativeEvent.locationX / pitch));
  const readout = t(
    touchedIndex === null ? 'history.chart.worstPass' : 'history.chart.pass',
    {
      number: passErrors[selectedIndex].passNumber,
      error: formatQuantity('offset', errorsCm[selectedIndex]),
    },
  );

  return (
    <Section title={t('history.chart.title')}>
      <Column gap="xs">
        <Text variant="captionStrong" testID="pass-error">
          {readout}
        </Text>
        <View
          accessible
          role="slider"
          aria-label={t('history.chart.title')}
          aria-valuetext={readout}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            setTouchedIndex(
              selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
            )
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedBar}
          onResponderMove={selectTouchedBar}
        >
          <Svg width="100%" height={height}>
            <Path
              d={errorsCm.map((_, index) => formatBar(index)).join('')}
              stroke={colors.accentText}
              strokeOpacity={0.6}
              strokeWidth={barWidth}
            />
            <Path
              d={formatBar(selectedIndex)}
              stroke={colors.mapAccent}
              strokeWidth={Math.max(barWidth, MIN_SELECTED_BAR_WIDTH)}
            />
            <Line
              x2={width}
              y1={height}
              y2={height}
              stroke={colors.inputBorder}
              strokeWidth={2}
            />
            <Line
              x2={width}
              y1={toY(avgErrorCm)}
              y2={toY(avgErrorCm)}
              stroke={colors.text}
              strokeDasharray="4 4"
            />
          </Svg>
        </View>
        <Row justify="space-between">
          {[
            passErrors[0].passNumber,
            `- - ${t('history.averageError')}`,
            passErrors[lastIndex].passNumber,
          ].map((label, index) => (
            <Text key={index} variant="caption" color="secondaryText">
              {label}
            </Text>
          ))}
        </Row>
      </Column>
    </Section>
  );
}
