import { HttpStatusCode } from 'axios';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSession } from '../../context/SessionContext';
import type { ScreenProps } from '../../navigation/routes';
import { selectExpiredEmail } from '../../stores/sessionStore';

import { createEmailSchema, createPasswordSchema } from './credentialSchemas';
import { EmailField } from './EmailField';
import { LanguagePicker } from './LanguagePicker';
import { PasswordField } from './PasswordField';
import { SessionEndBanner } from './SessionEndBanner';
import { SubmitButton } from './SubmitButton';
import { useRequestForm } from './useRequestForm';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const signIn = useSession((session) => session.signIn);
  const expiredEmail = useSession(selectExpiredEmail);
  const { form, request } = useRequestForm({
    schema: v.object({ email: createEmailSchema(t), password: createPasswordSchema(t) }),
    defaultValues: { email: expiredEmail ?? '', password: '' },
    sendRequest: signIn,
    fieldErrors: [
      { status: HttpStatusCode.Unauthorized, name: 'password', messageKey: 'credentialsIncorrect' },
      { status: HttpStatusCode.UnprocessableEntity, name: 'email', messageKey: 'emailMalformed' },
    ],
  });
  const { control, getValues, reset, setFocus } = form;

  useEffect(() => {
    if (route.params) reset({ email: route.params.email, password: '' });
  }, [reset, route.params]);

  return (
    <Screen>
      <LanguagePicker />
      <BrandHeader />
      <SessionEndBanner />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={request.submitForm}
      />
      <SubmitButton label={t('auth.signIn.submit')} request={request} />
      <Button
        label={t('auth.signIn.forgotPassword')}
        variant="plain"
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
      />
      <Button
        label={t('auth.signIn.createAccount')}
        variant="secondary"
        onPress={() => navigation.navigate('SignUp', { email: getValues('email') })}
        style={styles.bottomButton}
      />
    </Screen>
  );
}

function BrandHeader(): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.brand}>
      <Logo size={68} />
      <Text role="heading" variant="display" style={styles.wordmark}>
        {t('common.appName')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('auth.signIn.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The space around the logo shrinks on a short screen.
  brand: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    maxHeight: 210,
    paddingBottom: 10,
  },
  wordmark: { fontSize: 40, lineHeight: 46, marginTop: 8 },
  bottomButton: { marginTop: 'auto' },
});
