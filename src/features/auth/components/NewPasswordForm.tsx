import {
  passwordResetRequestSchema,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
} from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../../shared/account/auth';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { useFeedback } from '../../../shared/context/feedback';
import { usePreference } from '../../../shared/context/preferences';
import { TextField } from '../../../shared/forms/TextField';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useUnsavedChangesGuard } from '../../../shared/hooks/useUnsavedChangesGuard';
import { useAuthAction } from '../hooks/useAuthAction';
import { AuthErrorBanner } from './AuthErrorBanner';
import { PasswordField } from './CredentialFields';

export function NewPasswordForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const action = useAuthAction();
  const language = usePreference('language');
  const { showToast } = useFeedback();
  const form = useZodForm(passwordResetRequestSchema, {
    email,
    code: '',
    password: '',
  });
  useUnsavedChangesGuard(form.formState.isDirty);
  const codeHint = t('auth.reset.codeHint', { length: RESET_CODE_LENGTH });

  function submitForm(): void {
    void action.run(form.handleSubmit(auth.resetPassword));
  }

  async function resendCode(): Promise<void> {
    await auth.requestResetCode({ email, language });
    showToast(t('auth.reset.resent'));
  }

  return (
    <>
      <Banner
        tone="info"
        icon="email-outline"
        title={email}
        message={t('auth.reset.sent', { minutes: RESET_CODE_LIFETIME_MINUTES })}
      />
      <TextField
        control={form.control}
        name="code"
        label={t('auth.reset.code')}
        hint={codeHint}
        errorMessage={form.formState.errors.code && codeHint}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.reset.newPassword')}
        isNew
        onSubmitEditing={submitForm}
      />
      <AuthErrorBanner action={action} />
      <Button
        label={t('auth.reset.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <Button
        variant="link"
        label={t('auth.reset.resend')}
        isDisabled={action.isPending}
        onPress={() => action.run(resendCode)}
      />
    </>
  );
}
