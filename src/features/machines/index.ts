import type { ScreenDefinition } from '../../shared/navigation/routes';
import { ControlSettingsScreen } from './screens/ControlSettingsScreen';
import { MachineDetailScreen } from './screens/MachineDetailScreen';
import { MachineEditorScreen } from './screens/MachineEditorScreen';
import { MachineListScreen } from './screens/MachineListScreen';
import { WorkPresetEditorScreen } from './screens/WorkPresetEditorScreen';

export const machineScreens: ScreenDefinition[] = [
  {
    name: 'Machines',
    component: MachineListScreen,
    titleKey: 'common.tabs.Machines',
  },
  {
    name: 'MachineDetail',
    component: MachineDetailScreen,
    titleKey: 'machines.machine',
  },
  {
    name: 'MachineEditor',
    component: MachineEditorScreen,
    titleKey: 'machines.add',
  },
  {
    name: 'ControlSettings',
    component: ControlSettingsScreen,
    titleKey: 'machines.settings.title',
  },
  {
    name: 'WorkPresetEditor',
    component: WorkPresetEditorScreen,
    titleKey: 'machines.preset.title',
  },
];
