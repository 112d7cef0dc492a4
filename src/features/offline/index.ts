import type { ScreenDefinition } from '../../shared/navigation/routes';
import { OfflineMapsScreen } from './screens/OfflineMapsScreen';

export const offlineScreens: ScreenDefinition[] = [
  {
    name: 'OfflineMaps',
    component: OfflineMapsScreen,
    titleKey: 'offlineMaps.title',
  },
];
