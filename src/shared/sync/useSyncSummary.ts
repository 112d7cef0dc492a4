import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { SyncState } from '../../services/sync/SyncService';
import type { IconName } from '../components/Icon';
import type { ColorName } from '../constants/theme';
import { useServices } from '../context/services';

const APPEARANCES = {
  synced: ['cloud-check-outline', 'successText'],
  syncing: ['cloud-sync-outline', 'accentText'],
  waiting: ['cloud-upload-outline', 'accentText'],
  offline: ['cloud-off-outline', 'secondaryText'],
  backend: ['cloud-off-outline', 'warningText'],
  session: ['cloud-lock-outline', 'warningText'],
  device: ['cloud-alert-outline', 'dangerText'],
  rejected: ['cloud-alert-outline', 'dangerText'],
  conflict: ['cloud-alert-outline', 'warningText'],
} as const satisfies Record<string, [IconName, ColorName]>;

export type SyncPhase = keyof typeof APPEARANCES;

export interface SyncSummary {
  phase: SyncPhase;
  title: string;
  icon: IconName;
  color: ColorName;
  unsentCount: number;
}

/** A routine check for changes stays `synced`, so the indicator does not flicker. */
function selectPhase(state: SyncState): SyncPhase {
  if (!state.isConnected) {
    return 'offline';
  }
  if (state.failure) {
    return state.failure;
  }
  if (state.rejectedEntries.length > 0) {
    return 'rejected';
  }
  if (state.conflicts.length > 0) {
    return 'conflict';
  }
  if (state.unsentCount > 0) {
    return state.isSyncing ? 'syncing' : 'waiting';
  }
  return state.lastSyncedAt === null ? 'syncing' : 'synced';
}

export function useSyncState<T>(selector: (state: SyncState) => T): T {
  return useStore(useServices().sync.store, selector);
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const phase = useSyncState(selectPhase);
  const unsentCount = useSyncState(state => state.unsentCount);
  const [icon, color] = APPEARANCES[phase];
  return { phase, icon, color, unsentCount, title: t(`sync.phase.${phase}`) };
}
