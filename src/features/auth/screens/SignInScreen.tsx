import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { object } from 'yup';
import { getCodeMessage } from '../../../shared/api/errors';
import { PasswordField, useFormModel } from '../../../shared/forms';
import {
  NeedsConnection,
  ScrollContent,
  StackScreen,
} from '../../../shared/layout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useIsOnline } from '../../../shared/sync';
import { Button, Logo, Notice, Text } from '../../../shared/ui';
import { EmailField } from '../components/EmailField';
import { SocialSignIn } from '../components/SocialSignIn';
import { currentPasswordRule, emailRule } from '../domain/credentialRules';
import { useAuthenticator, useAuthState } from '../hooks/authenticator';
import { useOpenIdProvider } from '../hooks/useSocialSignIn';

const schema = object({ email: emailRule, password: currentPasswordRule });

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const insets = useSafeAreaInsets();
  const authenticator = useAuthenticator();
  const authState = useAuthState();
  const provider = useOpenIdProvider();
  const isOnline = useIsOnline();
  const form = useFormModel({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: values => authenticator.signIn('/auth/login', values),
  });

  function openScreen(name: 'SignUp' | 'ForgotPassword'): void {
    navigation.navigate(name, { email: form.getValues('email') });
  }

  return (
    <StackScreen>
      <View style={{ height: insets.top }} />
      <ScrollContent>
        <View className="max-h-12 grow" />
        <Logo />
        <View className="gap-1 pb-3">
          <Text role="heading" variant="display">
            Lintel
          </Text>
          <Text tone="neutral">
            What your home needs, what you have spent and what it is worth.
          </Text>
        </View>
        {authState.status === 'signedOut' && authState.hasExpired && (
          <Notice tone="caution" title={getCodeMessage('unauthorized')} />
        )}
        <EmailField form={form} name="email" nextName="password" />
        <PasswordField
          form={form}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={form.submit.run}
        />
        <Button
          label="Forgot password?"
          variant="link"
          onPress={() => openScreen('ForgotPassword')}
          className="-my-3 self-end"
        />
        {form.submitError !== undefined && (
          <Notice tone="destructive" title={form.submitError} />
        )}
        {!isOnline && <NeedsConnection />}
        <Button
          label="Sign in"
          isBusy={form.submit.isRunning}
          onPress={form.submit.run}
        />
        {provider && <SocialSignIn provider={provider} />}
        <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
          <Text variant="detail" tone="neutral">
            New here?
          </Text>
          <Button
            label="Create an account"
            variant="link"
            onPress={() => openScreen('SignUp')}
          />
        </View>
      </ScrollContent>
    </StackScreen>
  );
}
