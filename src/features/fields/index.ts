import type { ScreenDefinition } from '../../shared/navigation/routes';
import { FieldDetailScreen } from './screens/FieldDetailScreen';
import { FieldEditorScreen } from './screens/FieldEditorScreen';
import { FieldListScreen } from './screens/FieldListScreen';

export const fieldScreens: ScreenDefinition[] = [
  {
    name: 'Fields',
    component: FieldListScreen,
    titleKey: 'common.tabs.Fields',
  },
  {
    name: 'FieldDetail',
    component: FieldDetailScreen,
    titleKey: 'fields.field',
  },
  { name: 'FieldEditor', component: FieldEditorScreen, titleKey: 'fields.add' },
];
