import { HttpStatusCode } from 'axios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useSession } from '../../../context/SessionContext';
import { createPasswordSchema } from '../../auth/credentialSchemas';
import { FormIntro } from '../../auth/FormIntro';
import { PasswordField } from '../../auth/PasswordField';
import { SubmitButton } from '../../auth/SubmitButton';
import { useRequestForm } from '../../auth/useRequestForm';

import { AccountContentsCard } from './AccountContentsCard';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const deleteAccount = useSession((session) => session.deleteAccount);
  const { form, request } = useRequestForm({
    schema: v.object({ password: createPasswordSchema(t) }),
    defaultValues: { password: '' },
    sendRequest: ({ password }) => deleteAccount(password),
    fieldErrors: [
      { status: HttpStatusCode.Forbidden, name: 'password', messageKey: 'passwordIncorrect' },
    ],
  });

  return (
    <Screen header={<StackHeader title={t('account.deleteAccount.title')} />}>
      <FormIntro
        icon="trash"
        color="error"
        heading={t('account.deleteAccount.heading')}
        message={t('account.deleteAccount.message')}
      />
      <AccountContentsCard />
      {/* The return key does not submit, so that only the button deletes. */}
      <PasswordField
        control={form.control}
        name="password"
        hint={t('account.deleteAccount.passwordHint')}
        returnKeyType="done"
      />
      <SubmitButton
        label={t('account.deleteAccount.submit')}
        variant="destructive"
        request={request}
      />
    </Screen>
  );
}
