import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../services/api/ApiError';
import { useAction, type Action } from '../../../shared/hooks/useAction';

export interface AuthAction extends Action<[() => Promise<unknown>]> {
  /** Why the last operation failed, in the user's language. */
  errorMessage: string | null;
}

function translateError({ code, details }: ApiError, t: TFunction): string {
  switch (code) {
    case 'network':
    case 'invalid_credentials':
    case 'email_in_use':
    case 'invalid_reset_code':
    case 'mail_unavailable':
    case 'wrong_password':
    case 'wrong_identity':
    case 'sso_not_configured':
      return t(`auth.errors.${code}`);
    case 'sso_incomplete':
    case 'sso_unavailable':
    case 'invalid_id_token':
      return t('auth.errors.sso');
    case 'rate_limited': {
      const { retryAfterS } = details as { retryAfterS: number };
      return t('auth.errors.rate_limited', {
        minutes: Math.ceil(retryAfterS / 60),
      });
    }
    default:
      return t('auth.errors.server');
  }
}

/** Runs one of a screen's backend operations at a time, and keeps its refusal for display. */
export function useAuthAction(): AuthAction {
  const { t } = useTranslation();
  const [apiError, setApiError] = useState<ApiError | null>(null);
  const action = useAction(async (operation: () => Promise<unknown>) => {
    setApiError(null);
    try {
      await operation();
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      setApiError(error);
    }
  });
  return { ...action, errorMessage: apiError && translateError(apiError, t) };
}
