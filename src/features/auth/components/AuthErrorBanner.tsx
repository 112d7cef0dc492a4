import type { ReactElement } from 'react';
import { Banner } from '../../../shared/components/Banner';
import type { AuthAction } from '../hooks/useAuthAction';

export function AuthErrorBanner({
  action: { errorMessage },
}: {
  action: AuthAction;
}): ReactElement | null {
  return errorMessage ? <Banner tone="danger" message={errorMessage} /> : null;
}
