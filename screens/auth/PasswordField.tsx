import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { TextField, type TextFieldProps } from '../../components/TextField';

import { MIN_PASSWORD_LENGTH } from './credentialSchemas';

interface PasswordFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps<Values, Values>,
  'label'
> {
  label?: string;
}

export function PasswordField<Values extends FieldValues>(
  props: PasswordFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      label={t('auth.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('auth.hidePassword') : t('auth.showPassword')}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

/** States the length rule, and lets the phone's password manager suggest a password. */
export function NewPasswordField<Values extends FieldValues>(
  props: PasswordFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();

  return (
    <PasswordField
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}
