import { loginRequestSchema } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../../shared/components/Button';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useAuthAction } from '../hooks/useAuthAction';
import { AuthErrorBanner } from './AuthErrorBanner';
import { PasswordField } from './CredentialFields';

const formSchema = loginRequestSchema.pick({ password: true });

interface PasswordFormProps {
  button: Omit<ButtonProps, 'onPress'>;
  onSubmit: (password: string) => Promise<void>;
}

/** Asks for the current password before an action on the account. */
export function PasswordForm({
  button,
  onSubmit,
}: PasswordFormProps): ReactElement {
  const action = useAuthAction();
  const form = useZodForm(formSchema, { password: '' });

  function submitForm(): void {
    void action.run(form.handleSubmit(({ password }) => onSubmit(password)));
  }

  return (
    <>
      <PasswordField
        control={form.control}
        name="password"
        onSubmitEditing={submitForm}
      />
      <AuthErrorBanner action={action} />
      <Button {...button} isLoading={action.isPending} onPress={submitForm} />
    </>
  );
}
