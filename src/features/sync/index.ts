import type { ScreenDefinition } from '../../shared/navigation/routes';
import { SyncStatusScreen } from './screens/SyncStatusScreen';

export const syncScreens: ScreenDefinition[] = [
  { name: 'SyncStatus', component: SyncStatusScreen, titleKey: 'sync.title' },
];
