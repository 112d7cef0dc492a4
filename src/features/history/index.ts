import type { ScreenDefinition } from '../../shared/navigation/routes';
import { HistoryScreen } from './screens/HistoryScreen';
import { JobDetailScreen } from './screens/JobDetailScreen';

export const historyScreens: ScreenDefinition[] = [
  {
    name: 'History',
    component: HistoryScreen,
    titleKey: 'common.tabs.History',
  },
  { name: 'JobDetail', component: JobDetailScreen, titleKey: 'history.job' },
];
