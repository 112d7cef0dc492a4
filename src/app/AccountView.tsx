import { useNavigationContainerRef } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { JobBanners } from '../features/drive';
import { ServicesProvider } from '../shared/context/services';
import type { StackParamList } from '../shared/navigation/routes';
import { createOpenTabAction } from '../shared/navigation/useOpenTab';
import { RootNavigator } from './navigation/RootNavigator';
import type { OpenedAccount } from './openAccount';

export function AccountView({
  account,
}: {
  account: OpenedAccount;
}): ReactElement {
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [routeName, setRouteName] = useState<string>();
  return (
    <ServicesProvider value={account.services}>
      <QueryClientProvider client={account.queryClient}>
        <JobBanners
          isDriveVisible={routeName === 'Drive'}
          onOpenDrive={() =>
            navigationRef.dispatch(createOpenTabAction('Drive'))
          }
        />
        <RootNavigator
          isSignedIn
          navigationRef={navigationRef}
          onRouteChange={setRouteName}
        />
      </QueryClientProvider>
    </ServicesProvider>
  );
}
