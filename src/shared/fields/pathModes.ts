import type { Path, PathMode } from '@furrowline/contracts';
import type { TFunction } from 'i18next';
import type { IconName } from '../components/Icon';
import type { PickerOption } from '../forms/OptionDialog';

export const PATH_MODE_ICONS: Record<PathMode, IconName> = {
  straight: 'vector-line',
  aplus: 'compass-outline',
  curve: 'vector-curve',
  memory: 'record-circle-outline',
  auto: 'auto-fix',
  rectangle: 'vector-rectangle',
  imported: 'file-import-outline',
};

export function createPathOption(
  path: Path,
  t: TFunction,
): PickerOption<string> {
  return {
    value: path.id,
    label: path.name,
    detail: t(`paths.mode.${path.mode}`),
    icon: PATH_MODE_ICONS[path.mode],
  };
}
