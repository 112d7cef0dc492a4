import { useLayoutEffect, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import { useTheme } from '../context/theme';
import type { MapController } from './mapController';

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface MapLayout {
  mapHeight: number;
  hasRoomForButtons: boolean;
  onMapLayout: LayoutHandler;
  /** For the part of the map that the panel leaves uncovered. */
  onOpenAreaLayout: LayoutHandler;
  /** For the header and pills. */
  onTopLayout: LayoutHandler;
}

function useLayoutRectangle(): [LayoutRectangle | null, LayoutHandler] {
  const [rectangle, setRectangle] = useState<LayoutRectangle | null>(null);
  return [
    rectangle,
    ({ nativeEvent: { layout } }) => {
      // A covered screen reports an empty layout, which must not move the camera.
      if (layout.width > 0) {
        setRectangle(layout);
      }
    },
  ];
}

/** Measures a map screen, and reports its size and covered edges to `controller`. */
export function useMapLayout(controller: MapController): MapLayout {
  const { sizes, spacing } = useTheme();
  const [map, onMapLayout] = useLayoutRectangle();
  const [openArea, onOpenAreaLayout] = useLayoutRectangle();
  const [top, onTopLayout] = useLayoutRectangle();
  const buttonPitch = sizes.touchTarget + spacing.sm;

  useLayoutEffect(() => {
    if (map && openArea && top) {
      controller.setLayout(map.width, map.height, {
        top: top.height,
        right: buttonPitch,
        bottom: map.height - openArea.height,
        left: map.width - openArea.width,
      });
    }
  }, [controller, map, openArea, top, buttonPitch]);

  return {
    mapHeight: map?.height ?? 0,
    hasRoomForButtons:
      !!openArea && !!top && openArea.height - top.height >= 2 * buttonPitch,
    onMapLayout,
    onOpenAreaLayout,
    onTopLayout,
  };
}
