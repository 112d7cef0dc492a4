import type { ScreenDefinition } from '../../shared/navigation/routes';

export { JobBanners } from './components/JobBanners';

export const driveScreens: ScreenDefinition[] = [];
