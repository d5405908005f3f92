import { HttpStatusCode } from 'axios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextField } from '../../components/TextField';
import { useBusyAction } from '../../components/useBusyAction';
import { useToast } from '../../components/useToast';
import { useSession } from '../../context/SessionContext';
import type { ScreenProps } from '../../navigation/routes';

import { createNewPasswordSchema, createResetCodeSchema } from './credentialSchemas';
import { FormIntro } from './FormIntro';
import { NewPasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';
import { useRequestForm } from './useRequestForm';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const resetPassword = useSession((session) => session.resetPassword);
  const showToast = useToast();
  const { form, request } = useRequestForm({
    schema: v.object({ code: createResetCodeSchema(t), newPassword: createNewPasswordSchema(t) }),
    defaultValues: { code: '', newPassword: '' },
    sendRequest: async (values) => {
      await resetPassword({ email, ...values });
      showToast({ tone: 'success', title: t('account.changePassword.changed') });
    },
    fieldErrors: [{ status: HttpStatusCode.BadRequest, name: 'code', messageKey: 'codeIncorrect' }],
  });
  const { control, setFocus } = form;

  return (
    <Screen header={<StackHeader title={t('auth.forgotPassword.title')} />}>
      <FormIntro
        icon="mail-unread"
        heading={t('auth.resetPassword.heading')}
        message={t('auth.resetPassword.message', { email })}
      />
      <TextField
        control={control}
        name="code"
        label={t('auth.resetPassword.code')}
        hint={t('auth.resetPassword.codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField control={control} name="newPassword" onSubmitEditing={request.submitForm} />
      <SubmitButton label={t('auth.resetPassword.submit')} request={request} />
      <ResendCodeButton email={email} />
    </Screen>
  );
}

function ResendCodeButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const requestPasswordReset = useSession((session) => session.requestPasswordReset);
  const { isBusy, runAction } = useBusyAction();
  const showToast = useToast();

  async function resendCode(): Promise<void> {
    await requestPasswordReset(email);
    showToast({ tone: 'success', title: t('auth.resetPassword.resent') });
  }

  return (
    <Button
      label={t('auth.resetPassword.resend')}
      variant="plain"
      isBusy={isBusy}
      onPress={() => runAction(resendCode)}
    />
  );
}
