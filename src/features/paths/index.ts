import type { ScreenDefinition } from '../../shared/navigation/routes';
import { PathEditorScreen } from './screens/PathEditorScreen';

export const pathScreens: ScreenDefinition[] = [
  { name: 'PathEditor', component: PathEditorScreen, titleKey: 'paths.add' },
];
