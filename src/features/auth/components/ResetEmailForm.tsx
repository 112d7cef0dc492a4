import { resetCodeRequestSchema } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../../shared/account/auth';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { usePreference } from '../../../shared/context/preferences';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useAuthAction } from '../hooks/useAuthAction';
import { AuthErrorBanner } from './AuthErrorBanner';
import { EmailField } from './CredentialFields';

interface ResetEmailFormProps {
  initialEmail: string;
  onContinue: (email: string) => void;
}

export function ResetEmailForm({
  initialEmail,
  onContinue,
}: ResetEmailFormProps): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const action = useAuthAction();
  const form = useZodForm(resetCodeRequestSchema, {
    email: initialEmail,
    language: usePreference('language'),
  });

  function submitForm(): void {
    void action.run(
      form.handleSubmit(async request => {
        await auth.requestResetCode(request);
        onContinue(request.email);
      }),
    );
  }

  return (
    <>
      <Text color="secondaryText">{t('auth.reset.introduction')}</Text>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={submitForm}
      />
      <AuthErrorBanner action={action} />
      <Button
        label={t('auth.reset.sendCode')}
        isLoading={action.isPending}
        onPress={submitForm}
      />
      {/* The system may close the app while the user reads the mail. */}
      <Button
        variant="link"
        label={t('auth.reset.haveCode')}
        onPress={form.handleSubmit(({ email }) => onContinue(email))}
      />
    </>
  );
}
