import type { ReactElement } from 'react';
import { object } from 'yup';
import { FormScreen, useFormModel } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Text } from '../../../shared/ui';
import { EmailField } from '../components/EmailField';
import { emailRule } from '../domain/credentialRules';
import { useAuthenticator } from '../hooks/authenticator';

const schema = object({ email: emailRule });

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { publicApi } = useAuthenticator();
  const form = useFormModel({
    schema,
    defaultValues: route.params,
    async onSubmit(values) {
      await publicApi.post('/auth/password-reset', values);
      navigation.navigate('ResetPassword', values);
    },
  });

  return (
    <FormScreen
      form={form}
      submitLabel="Send code"
      shouldConfirmDiscard={false}
      isConnectionRequired
    >
      <Text tone="neutral" className="pb-2">
        Enter your email, and we'll send you a code to set a new password.
      </Text>
      <EmailField
        form={form}
        name="email"
        returnKeyType="send"
        onSubmitEditing={form.submit.run}
      />
    </FormScreen>
  );
}
