import { authScreens } from '../../features/auth';
import { calibrationScreens } from '../../features/calibration';
import { driveScreens } from '../../features/drive';
import { fieldScreens } from '../../features/fields';
import { historyScreens } from '../../features/history';
import { importScreens } from '../../features/import';
import { machineScreens } from '../../features/machines';
import { offlineScreens } from '../../features/offline';
import { pathScreens } from '../../features/paths';
import { settingsScreens } from '../../features/settings';
import { supportScreens } from '../../features/support';
import { syncScreens } from '../../features/sync';
import type { IconName } from '../../shared/components/Icon';
import type { TabParamList } from '../../shared/navigation/routes';

export const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Machines: 'tractor-variant',
  Fields: 'vector-polygon',
  Drive: 'steering',
  History: 'history',
  Support: 'lifebuoy',
};

const SIGNED_OUT_NAMES = ['SignIn', 'SignUp', 'PasswordReset'];

// The tabs appear in this order.
const SCREENS = [
  ...authScreens,
  ...machineScreens,
  ...calibrationScreens,
  ...fieldScreens,
  ...pathScreens,
  ...importScreens,
  ...driveScreens,
  ...historyScreens,
  ...supportScreens,
  ...settingsScreens,
  ...syncScreens,
  ...offlineScreens,
];

export const TAB_SCREENS = SCREENS.filter(({ name }) => name in TAB_ICONS);
export const SIGNED_OUT_SCREENS = SCREENS.filter(({ name }) =>
  SIGNED_OUT_NAMES.includes(name),
);
export const SIGNED_IN_SCREENS = SCREENS.filter(
  screen =>
    !TAB_SCREENS.includes(screen) && !SIGNED_OUT_SCREENS.includes(screen),
);
