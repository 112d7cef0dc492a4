import { useState } from 'react';
import { useStore } from 'zustand';
import { createRequiredContext } from '../context/createRequiredContext';
import { createMapController, type MapController } from './mapController';
import type { MapViewport } from './projection';

/** `useParentMap` returns the controller of the enclosing `MapScreen`. */
export const [MapProvider, useParentMap] =
  createRequiredContext<MapController>('MapScreen');

/** Creates a controller, for a screen that moves the camera of its own `MapScreen`. */
export function useMapController(): MapController {
  return useState(createMapController)[0];
}

/** Returns the viewport of the enclosing `MapScreen`, and re-renders on each camera change. */
export function useMapViewport(): MapViewport {
  return useStore(useParentMap().store, state => state.viewport);
}
