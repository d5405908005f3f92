import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../components/TextField';

export function EmailField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values, Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
