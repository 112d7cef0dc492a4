import type { ScreenDefinition } from '../../shared/navigation/routes';
import { ManualScreen } from './screens/ManualScreen';
import { SupportScreen } from './screens/SupportScreen';

export const supportScreens: ScreenDefinition[] = [
  {
    name: 'Support',
    component: SupportScreen,
    titleKey: 'common.tabs.Support',
  },
  { name: 'Manual', component: ManualScreen, titleKey: 'support.manual.title' },
];
