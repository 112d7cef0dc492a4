import type { PathMode } from '@furrowline/contracts';
import type { IconName } from '../components/Icon';

export const PATH_MODE_ICONS: Record<PathMode, IconName> = {
  straight: 'vector-line',
  aplus: 'compass-outline',
  curve: 'vector-curve',
  memory: 'record-circle-outline',
  auto: 'auto-fix',
  rectangle: 'vector-rectangle',
  imported: 'file-import-outline',
};
