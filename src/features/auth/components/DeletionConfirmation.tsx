import type { Account, Reauthentication } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../../shared/account/auth';
import { Button } from '../../../shared/components/Button';
import { useFeedback } from '../../../shared/context/feedback';
import { useAuthAction } from '../hooks/useAuthAction';
import { AuthErrorBanner } from './AuthErrorBanner';
import { PasswordForm } from './PasswordForm';

/** Deletes `account` after its password or a fresh single sign-on, and a last question. */
export function DeletionConfirmation({
  account,
}: {
  account: Account;
}): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const ssoAction = useAuthAction();
  const { requestConfirmation, showToast } = useFeedback();

  async function deleteAccount(
    reauthentication: Reauthentication,
  ): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('auth.deletion.confirmTitle'),
      message: t('auth.deletion.warningMessage'),
      confirmLabel: t('auth.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await auth.deleteAccount(account.id, reauthentication);
      showToast(t('auth.deletion.done'));
    }
  }

  if (account.hasPassword) {
    return (
      <PasswordForm
        button={{ variant: 'negative', label: t('auth.deletion.title') }}
        onSubmit={password => deleteAccount({ password })}
      />
    );
  }
  return (
    <>
      <AuthErrorBanner action={ssoAction} />
      <Button
        variant="negative"
        label={t('auth.deletion.continueWithSso')}
        isLoading={ssoAction.isPending}
        onPress={() =>
          ssoAction.run(async () =>
            deleteAccount({ proof: await auth.requestSsoProof() }),
          )
        }
      />
    </>
  );
}
