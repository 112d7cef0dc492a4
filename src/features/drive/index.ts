import type { ScreenDefinition } from '../../shared/navigation/routes';
import { DriveScreen } from './screens/DriveScreen';

export { DialogJobBanners, JobBanners } from './components/JobBanners';

export const driveScreens: ScreenDefinition[] = [
  { name: 'Drive', component: DriveScreen },
];
