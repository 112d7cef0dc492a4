import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { Card } from '../../../shared/components/Card';
import { useTheme } from '../../../shared/context/theme';

const HEIGHT = 130;
/** The rear axle's centre in the top view and in the side view. */
const TOP_AXLE = { x: 56, y: 88 };
const SIDE_AXLE = { x: 190, y: 96 };
const GROUND_Y = 124;
const SIDE_ANTENNA_Y = 12;

interface AntennaDiagramProps {
  isLeft: boolean;
  isBehind: boolean;
}

/** Shows, not to scale, the side of the rear axle on which the entered signs put the antenna. */
export function AntennaDiagram({
  isLeft,
  isBehind,
}: AntennaDiagramProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scale } = useTheme();
  const rightSign = isLeft ? -1 : 1;
  const forwardSign = isBehind ? -1 : 1;
  const topX = TOP_AXLE.x + 19 * rightSign;
  const topY = TOP_AXLE.y - 22 * forwardSign;
  const sideX = SIDE_AXLE.x + 18 * forwardSign;

  return (
    <Card>
      <View accessible role="img" aria-label={t('machines.antenna.diagram')}>
        <Svg width="100%" height={HEIGHT * scale} viewBox={`0 0 300 ${HEIGHT}`}>
          <G
            fill={colors.card}
            stroke={colors.inputBorder}
            strokeWidth={1.5}
            strokeLinejoin="round"
          >
            <Path d="M28 24H84" />
            <Rect x={42} y={4} width={28} height={50} rx={8} />
            <Rect x={28} y={44} width={56} height={82} rx={8} />
            <Path d="M164 20H214L222 62H274Q282 62 282 70V102H164Z" />
          </G>
          <G
            fill={colors.background}
            stroke={colors.inputBorder}
            strokeWidth={1.5}
          >
            <Rect x={18} y={10} width={12} height={28} rx={4} />
            <Rect x={82} y={10} width={12} height={28} rx={4} />
            <Rect x={8} y={64} width={18} height={48} rx={5} />
            <Rect x={86} y={64} width={18} height={48} rx={5} />
            <Path d="M171 27H208L214 58H171Z" />
            <Circle cx={SIDE_AXLE.x} cy={SIDE_AXLE.y} r={28} />
            <Circle cx={264} cy={106} r={18} />
            <Path d={`M132 ${GROUND_Y}H298M26 ${TOP_AXLE.y}H86`} />
          </G>
          <G fill="none" stroke={colors.mapAccent} strokeWidth={2}>
            <Path d={`M${TOP_AXLE.x} ${TOP_AXLE.y}V${topY}H${topX}`} />
            <Path d={`M144 ${SIDE_ANTENNA_Y}h10m-5 0V${GROUND_Y}m-5 0h10`} />
            <Path
              d={`M154 ${SIDE_ANTENNA_Y}H${sideX}`}
              strokeWidth={1}
              strokeDasharray="3 3"
            />
          </G>
          <G fill={colors.warning}>
            <Circle cx={topX} cy={topY} r={6} />
            <Circle cx={sideX} cy={SIDE_ANTENNA_Y} r={6} />
          </G>
          <G
            fill={colors.text}
            fontFamily="sans-serif"
            fontSize={14}
            fontWeight="700"
            textAnchor="middle"
          >
            <Circle cx={TOP_AXLE.x} cy={TOP_AXLE.y} r={3.5} />
            <Circle cx={SIDE_AXLE.x} cy={SIDE_AXLE.y} r={3.5} />
            <Text
              x={TOP_AXLE.x + 7 * rightSign}
              y={topY + 5 - 10 * forwardSign}
            >
              X
            </Text>
            <Text
              x={TOP_AXLE.x - 10 * rightSign}
              y={(TOP_AXLE.y + topY) / 2 + 5}
            >
              Y
            </Text>
            <Text x={138} y={73}>
              Z
            </Text>
          </G>
        </Svg>
      </View>
    </Card>
  );
}
