import { registerRequestSchema } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../../shared/account/auth';
import { Button } from '../../../shared/components/Button';
import { ScrollScreen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useUnsavedChangesGuard } from '../../../shared/hooks/useUnsavedChangesGuard';
import { AuthErrorBanner } from '../components/AuthErrorBanner';
import { EmailField, PasswordField } from '../components/CredentialFields';
import { useAuthAction } from '../hooks/useAuthAction';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const action = useAuthAction();
  const form = useZodForm(registerRequestSchema, { email: '', password: '' });
  useUnsavedChangesGuard(form.formState.isDirty);

  function submitForm(): void {
    void action.run(form.handleSubmit(auth.signUp));
  }

  return (
    <ScrollScreen>
      <Text color="secondaryText">{t('auth.signUp.introduction')}</Text>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew
        onSubmitEditing={submitForm}
      />
      <AuthErrorBanner action={action} />
      <Button
        label={t('auth.signUp.title')}
        isLoading={action.isPending}
        onPress={submitForm}
      />
    </ScrollScreen>
  );
}
