import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ServicesProvider } from '../shared/context/services';
import { RootNavigator } from './navigation/RootNavigator';
import type { OpenedAccount } from './openAccount';

export function AccountView({
  account,
}: {
  account: OpenedAccount;
}): ReactElement {
  return (
    <ServicesProvider value={account.services}>
      <QueryClientProvider client={account.queryClient}>
        <RootNavigator isSignedIn />
      </QueryClientProvider>
    </ServicesProvider>
  );
}
