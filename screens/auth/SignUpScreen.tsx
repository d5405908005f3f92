import { HttpStatusCode } from 'axios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useSession } from '../../context/SessionContext';
import type { Language } from '../../domain/entities';
import type { ScreenProps } from '../../navigation/routes';

import { createEmailSchema, createNewPasswordSchema } from './credentialSchemas';
import { EmailField } from './EmailField';
import { FormIntro } from './FormIntro';
import { NewPasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';
import { usePrivacyPage } from './usePrivacyPage';
import { useRequestForm } from './useRequestForm';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>): ReactNode {
  const { t, i18n } = useTranslation();
  const signUp = useSession((session) => session.signUp);
  const openPrivacyPage = usePrivacyPage();
  const { form, request } = useRequestForm({
    schema: v.object({ email: createEmailSchema(t), password: createNewPasswordSchema(t) }),
    defaultValues: { email: route.params.email, password: '' },
    sendRequest: (credentials) => signUp(credentials, i18n.language as Language),
    fieldErrors: [
      { status: HttpStatusCode.Conflict, name: 'email', messageKey: 'accountExists' },
      { status: HttpStatusCode.UnprocessableEntity, name: 'email', messageKey: 'emailMalformed' },
    ],
  });
  const { control, getValues, setFocus } = form;

  return (
    <Screen header={<StackHeader title={t('auth.signUp.title')} />}>
      <FormIntro
        icon="cloud-done"
        heading={t('auth.signUp.heading')}
        message={t('auth.signUp.message')}
      />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <NewPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={request.submitForm}
      />
      <SubmitButton label={t('auth.signUp.submit')} request={request} />
      <Button
        label={t('auth.privacyPolicy')}
        icon="shield-checkmark-outline"
        variant="plain"
        onPress={openPrivacyPage}
      />
      <Button
        label={t('auth.signUp.signIn')}
        variant="secondary"
        onPress={() => navigation.popTo('SignIn', { email: getValues('email') })}
        style={styles.bottomButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bottomButton: { marginTop: 'auto' },
});
