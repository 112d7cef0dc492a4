import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { MapLayer, MapSource } from '../../../platform/ports/map';
import type { MapViewport } from '../projection';
import { buildPathData, evaluateAtZoom } from './svgPaths';

interface SvgLayerProps {
  source: MapSource;
  layer: MapLayer;
  viewport: MapViewport;
}

export const SvgLayer = memo(function Layer({
  source,
  layer,
  viewport,
}: SvgLayerProps): ReactElement | null {
  const pathData = buildPathData(source, layer.kind, viewport);
  if (!pathData) {
    return null;
  }
  switch (layer.type) {
    case 'fill': {
      const { fillColor, fillOpacity } = layer.style;
      return <Path d={pathData} fill={fillColor} fillOpacity={fillOpacity} />;
    }
    case 'line': {
      const {
        lineColor,
        lineWidth,
        lineOpacity = 1,
        lineDasharray,
      } = layer.style;
      const width = evaluateAtZoom(lineWidth, viewport.zoom);
      return (
        <Path
          d={pathData}
          fill="none"
          stroke={lineColor}
          strokeWidth={width}
          strokeOpacity={evaluateAtZoom(lineOpacity, viewport.zoom)}
          strokeDasharray={lineDasharray?.map(length => length * width)}
        />
      );
    }
    case 'circle': {
      const {
        circleColor,
        circleRadius,
        circleStrokeColor,
        circleStrokeWidth,
      } = layer.style;
      return (
        <G strokeLinecap="round">
          <Path
            d={pathData}
            stroke={circleStrokeColor}
            strokeWidth={2 * (circleRadius + circleStrokeWidth)}
          />
          <Path
            d={pathData}
            stroke={circleColor}
            strokeWidth={2 * circleRadius}
          />
        </G>
      );
    }
  }
});
