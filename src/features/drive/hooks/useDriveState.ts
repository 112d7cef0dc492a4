import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../../shared/context/services';
import type { DriveState } from '../../../store/driveStore';

/** Re-renders only when the selected value, compared shallowly, changes. */
export function useDriveState<T>(selector: (state: DriveState) => T): T {
  return useStore(useServices().driveStore.store, useShallow(selector));
}

/** Returns whether steering is engaged, or a tap is about to engage it. */
export function useIsSteering(): boolean {
  return useDriveState(
    ({ state, isEngaging }) => state === 'running' || isEngaging,
  );
}
