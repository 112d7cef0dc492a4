import type { ScreenDefinition } from '../../shared/navigation/routes';
import { CalibrationScreen } from './screens/CalibrationScreen';

export const calibrationScreens: ScreenDefinition[] = [
  {
    name: 'Calibration',
    component: CalibrationScreen,
    titleKey: 'calibration.title',
  },
];
