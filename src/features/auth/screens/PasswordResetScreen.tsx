import { useState, type ReactElement } from 'react';
import { ScrollScreen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { NewPasswordForm } from '../components/NewPasswordForm';
import { ResetEmailForm } from '../components/ResetEmailForm';

export function PasswordResetScreen({
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const [email, setEmail] = useState<string | null>(null);
  return (
    <ScrollScreen>
      {email ? (
        <NewPasswordForm email={email} />
      ) : (
        <ResetEmailForm
          initialEmail={route.params?.email ?? ''}
          onContinue={setEmail}
        />
      )}
    </ScrollScreen>
  );
}
