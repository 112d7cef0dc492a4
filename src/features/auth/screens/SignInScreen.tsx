import { loginRequestSchema } from '@furrowline/contracts';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth, useAuthState } from '../../../shared/account/auth';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Row } from '../../../shared/components/Stack';
import { useZodForm } from '../../../shared/forms/useZodForm';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { AuthErrorBanner } from '../components/AuthErrorBanner';
import { EmailField, PasswordField } from '../components/CredentialFields';
import { OrphanedAccountNotice } from '../components/OrphanedAccountNotice';
import { SignInLayout } from '../components/SignInLayout';
import { SingleSignOnButton } from '../components/SingleSignOnButton';
import { useAuthAction } from '../hooks/useAuthAction';
import { useMissingAccounts } from '../hooks/useMissingAccounts';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t, i18n } = useTranslation();
  const auth = useAuth();
  const { isSessionExpired, lastEmail } = useAuthState();
  const missingAccounts = useMissingAccounts();
  const action = useAuthAction();
  const form = useZodForm(loginRequestSchema, {
    email: lastEmail ?? '',
    password: '',
  });
  const { clearErrors } = form;
  // A validation message keeps the language in which it was created.
  useEffect(() => clearErrors(), [clearErrors, i18n.language]);

  function submitForm(): void {
    void action.run(form.handleSubmit(auth.signIn));
  }

  return (
    <SignInLayout>
      {isSessionExpired &&
        !missingAccounts.some(({ email }) => email === lastEmail) && (
          <Banner
            tone="warning"
            title={t('auth.signIn.expiredTitle')}
            message={t('auth.signIn.expiredMessage')}
          />
        )}
      {missingAccounts.map(account => (
        <OrphanedAccountNotice key={account.id} account={account} />
      ))}
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        onSubmitEditing={submitForm}
      />
      <AuthErrorBanner action={action} />
      <Button
        label={t('auth.signIn.submit')}
        isDisabled={action.isPending}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <SingleSignOnButton action={action} />
      <Row isWrapping justify="space-around" gap="none">
        <Button
          variant="link"
          label={t('auth.signIn.forgotPassword')}
          onPress={() =>
            navigation.navigate('PasswordReset', {
              email: form.getValues('email'),
            })
          }
        />
        <Button
          variant="link"
          label={t('auth.signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </Row>
    </SignInLayout>
  );
}
