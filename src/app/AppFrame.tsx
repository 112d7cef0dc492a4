import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DialogJobBanners } from '../features/drive';
import { useAuth } from '../shared/account/auth';
import { Button } from '../shared/components/Button';
import { DialogBannerContext } from '../shared/components/Dialog';
import { LoadFailure } from '../shared/components/LoadFailure';
import { LoadingState } from '../shared/components/LoadingState';
import { FeedbackProvider } from '../shared/context/feedback';
import { usePlatform } from '../shared/context/platform';
import { ServicesProvider } from '../shared/context/services';
import { createStyles, useTheme } from '../shared/context/theme';
import { AccountView } from './AccountView';
import { CrashView } from './CrashView';
import type { Session } from './createSession';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';

function SessionView({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const { status, account } = useStore(session.store);
  if (account) {
    return <AccountView account={account} />;
  }
  if (status === 'failed' || status === 'appOutdated') {
    return (
      <LoadFailure
        isAppOutdated={status === 'appOutdated'}
        onRetry={session.retry}
      >
        <Button
          variant="link"
          label={t('settings.signOut.action')}
          onPress={auth.signOut}
        />
      </LoadFailure>
    );
  }
  return status === 'signedOut' ? (
    <RootNavigator isSignedIn={false} />
  ) : (
    <LoadingState />
  );
}

/** Clears the status bar and the side insets for every screen, and catches their errors. */
export function AppFrame({ session }: { session: Session }): ReactElement {
  const styles = useStyles();
  const isDark = useTheme().name === 'dark';
  const { crashReporter, sound } = usePlatform();
  const services = useStore(session.store, state => state.account?.services);
  const dialogBanners = services && (
    <ServicesProvider value={services}>
      <DialogJobBanners />
    </ServicesProvider>
  );

  const [wasSteering, setWasSteering] = useState(false);
  const pauseJob = useCallback(() => {
    const { jobController } = session.store.getState().account?.services ?? {};
    const isRunning = jobController?.store.getState().state === 'running';
    // Also cancels a Start or Resume that is still pending.
    jobController?.pause();
    if (isRunning) {
      sound.playSound('alarm');
      setWasSteering(true);
    }
  }, [session, sound]);

  // Android's foreground service keeps the process alive after the user closes the app.
  useEffect(() => pauseJob, [pauseJob]);

  function handleError(error: Error): void {
    pauseJob();
    crashReporter.captureError(error);
  }

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.frame}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={styles.content}>
        <ErrorBoundary
          onError={handleError}
          renderFallback={retry => (
            <CrashView
              wasSteering={wasSteering}
              onRetry={() => {
                setWasSteering(false);
                retry();
              }}
            />
          )}
        >
          <DialogBannerContext value={dialogBanners}>
            <FeedbackProvider>
              <SessionView session={session} />
            </FeedbackProvider>
          </DialogBannerContext>
        </ErrorBoundary>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.surface },
  content: { flex: 1, backgroundColor: colors.background },
}));
