import { HttpStatusCode } from 'axios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useSession } from '../../context/SessionContext';
import type { ScreenProps } from '../../navigation/routes';

import { createEmailSchema } from './credentialSchemas';
import { EmailField } from './EmailField';
import { FormIntro } from './FormIntro';
import { SubmitButton } from './SubmitButton';
import { useRequestForm } from './useRequestForm';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  const requestPasswordReset = useSession((session) => session.requestPasswordReset);
  const { form, request } = useRequestForm({
    schema: v.object({ email: createEmailSchema(t) }),
    defaultValues: { email: route.params.email },
    sendRequest: async ({ email }) => {
      await requestPasswordReset(email);
      navigation.navigate('ResetPassword', { email });
    },
    fieldErrors: [
      { status: HttpStatusCode.UnprocessableEntity, name: 'email', messageKey: 'emailMalformed' },
    ],
  });

  return (
    <Screen header={<StackHeader title={t('auth.forgotPassword.title')} />}>
      <FormIntro
        icon="key"
        heading={t('auth.forgotPassword.heading')}
        message={t('auth.forgotPassword.message')}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={request.submitForm}
      />
      <SubmitButton label={t('auth.forgotPassword.submit')} request={request} />
      <Button
        label={t('auth.forgotPassword.hasCode')}
        variant="plain"
        onPress={form.handleSubmit(({ email }) => navigation.navigate('ResetPassword', { email }))}
      />
    </Screen>
  );
}
