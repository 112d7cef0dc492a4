import type { ScreenDefinition } from '../../shared/navigation/routes';
import { LicencesScreen } from './screens/LicencesScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsScreens: ScreenDefinition[] = [
  { name: 'Settings', component: SettingsScreen, titleKey: 'settings.title' },
  {
    name: 'Licences',
    component: LicencesScreen,
    titleKey: 'settings.licences.title',
  },
];
