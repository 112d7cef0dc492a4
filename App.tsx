import type { ReactElement } from 'react';
import { AppRoot } from './src/app/AppRoot';
import { createServices } from './src/app/createServices';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const pendingServices = createServices(createNativePlatform());

export function App(): ReactElement {
  return <AppRoot pendingServices={pendingServices} />;
}
