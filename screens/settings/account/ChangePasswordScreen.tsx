import { HttpStatusCode } from 'axios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useToast } from '../../../components/useToast';
import { useAccount } from '../../../context/AccountContext';
import type { ScreenProps } from '../../../navigation/routes';
import { postChangePassword } from '../../../services/api/authApi';
import { createNewPasswordSchema, createPasswordSchema } from '../../auth/credentialSchemas';
import { FormIntro } from '../../auth/FormIntro';
import { NewPasswordField, PasswordField } from '../../auth/PasswordField';
import { SubmitButton } from '../../auth/SubmitButton';
import { useRequestForm } from '../../auth/useRequestForm';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  const { http } = useAccount();
  const showToast = useToast();
  const { form, request } = useRequestForm({
    schema: v.object({
      currentPassword: createPasswordSchema(t),
      newPassword: createNewPasswordSchema(t),
    }),
    defaultValues: { currentPassword: '', newPassword: '' },
    sendRequest: async (change) => {
      await postChangePassword(http, change);
      showToast({ tone: 'success', title: t('account.changePassword.changed') });
      // The user may have left the screen while the request was in flight.
      if (navigation.isFocused()) navigation.goBack();
    },
    fieldErrors: [
      {
        status: HttpStatusCode.Forbidden,
        name: 'currentPassword',
        messageKey: 'passwordIncorrect',
      },
    ],
  });
  const { control, setFocus } = form;

  return (
    <Screen header={<StackHeader title={t('account.changePassword.title')} />}>
      <FormIntro
        icon="key"
        heading={t('account.changePassword.heading')}
        message={t('account.changePassword.message')}
      />
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('account.changePassword.currentPassword')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField control={control} name="newPassword" onSubmitEditing={request.submitForm} />
      <SubmitButton label={t('account.changePassword.submit')} request={request} />
    </Screen>
  );
}
