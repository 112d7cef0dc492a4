import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AuthProvider } from '../shared/account/auth';
import { DoubleTapGuard } from '../shared/components/DoubleTapGuard';
import { PlatformProvider } from '../shared/context/platform';
import { PreferencesProvider } from '../shared/context/preferences';
import { ThemeProvider } from '../shared/context/theme';
import { AppFrame } from './AppFrame';
import type { AppServices } from './createServices';

export function AppRoot({
  pendingServices,
}: {
  pendingServices: Promise<AppServices>;
}): ReactElement | null {
  const [services, setServices] = useState<AppServices | null>(null);
  useEffect(() => {
    void pendingServices.then(setServices);
  }, [pendingServices]);
  return (
    services && (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PlatformProvider value={services.platform}>
            <PreferencesProvider value={services.preferencesStore}>
              <I18nextProvider i18n={services.i18n}>
                <AuthProvider value={services.auth}>
                  <ThemeProvider>
                    <DoubleTapGuard>
                      <AppFrame session={services.session} />
                    </DoubleTapGuard>
                  </ThemeProvider>
                </AuthProvider>
              </I18nextProvider>
            </PreferencesProvider>
          </PlatformProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    )
  );
}
