import type { SsoProof } from '@furrowline/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { hasErrorCode } from '../../../services/api/ApiError';
import { useAuth } from '../../../shared/account/auth';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { Column } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import type { AuthAction } from '../hooks/useAuthAction';
import { PasswordForm } from './PasswordForm';

interface PendingLink {
  proof: SsoProof;
  email: string;
}

/** Signs in through the provider, and asks for the password when its email already has an account. */
export function SingleSignOnButton({
  action,
}: {
  action: AuthAction;
}): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const [pendingLink, setPendingLink] = useState<PendingLink | null>(null);
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function signInWithProvider(): Promise<void> {
    const proof = await auth.requestSsoProof();
    try {
      await auth.signInWithSso(proof);
    } catch (error) {
      if (!hasErrorCode(error, 'password_required')) {
        throw error;
      }
      setPendingLink({ proof, ...(error.details as { email: string }) });
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="shield-key-outline"
        label={t('auth.sso.start')}
        isDisabled={action.isPending}
        isLoading={isSigningIn}
        onPress={async () => {
          setIsSigningIn(true);
          await action.run(signInWithProvider);
          setIsSigningIn(false);
        }}
      />
      {pendingLink && (
        <Dialog
          title={t('auth.sso.linkTitle')}
          onClose={() => setPendingLink(null)}
        >
          <ScrollView keyboardShouldPersistTaps="handled">
            <Column gap="md">
              <Text color="secondaryText">
                {t('auth.sso.linkMessage', { email: pendingLink.email })}
              </Text>
              <PasswordForm
                button={{ label: t('auth.sso.link') }}
                onSubmit={password =>
                  auth.signInWithSso({ ...pendingLink.proof, password })
                }
              />
            </Column>
          </ScrollView>
        </Dialog>
      )}
    </>
  );
}
