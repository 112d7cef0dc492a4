import type { MachineType } from '@furrowline/contracts';
import type { IconName } from '../components/Icon';

export const MACHINE_ICONS: Record<MachineType, IconName> = {
  tractor: 'tractor',
  cultivator: 'tractor-variant',
  other: 'tire',
};
