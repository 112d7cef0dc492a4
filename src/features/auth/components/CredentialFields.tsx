import { MIN_PASSWORD_LENGTH } from '@furrowline/contracts';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { TextField, type FieldBinding } from '../../../shared/forms/TextField';

interface CredentialFieldProps<Values extends FieldValues>
  extends FieldBinding<Values> {
  onSubmitEditing: () => void;
}

export function EmailField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  label,
  ...props
}: CredentialFieldProps<Values> & {
  /** Shows the length rule and lets a password manager suggest a password. */
  isNew?: boolean;
  label?: string;
}): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={label ?? t('auth.password')}
      hint={
        isNew ? t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined
      }
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="secondaryText"
          label={isVisible ? t('auth.hidePassword') : t('auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
