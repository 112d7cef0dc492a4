import type { ScreenDefinition } from '../../shared/navigation/routes';
import { ImportScreen } from './screens/ImportScreen';

export const importScreens: ScreenDefinition[] = [
  { name: 'Import', component: ImportScreen, titleKey: 'import.title' },
  {
    name: 'Restore',
    component: ImportScreen,
    titleKey: 'export.backup.restore',
  },
];
