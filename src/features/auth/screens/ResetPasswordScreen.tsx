import type { ReactElement } from 'react';
import { object, string } from 'yup';
import {
  FormScreen,
  PasswordField,
  TextField,
  useFormModel,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Button, Text } from '../../../shared/ui';
import { newPasswordRule } from '../domain/credentialRules';
import { useAuthenticator } from '../hooks/authenticator';

const schema = object({
  code: string().trim().required('Enter the code from the email.'),
  password: newPasswordRule,
});

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const authenticator = useAuthenticator();
  const form = useFormModel({
    schema,
    defaultValues: { code: '', password: '' },
    onSubmit: values =>
      authenticator.signIn('/auth/password-reset/confirm', {
        email,
        ...values,
      }),
  });

  return (
    <FormScreen
      form={form}
      submitLabel="Set password"
      shouldConfirmDiscard={false}
      isConnectionRequired
    >
      <Text tone="neutral" className="pb-2">
        If {email} has an account, a code is on its way.
      </Text>
      <TextField
        form={form}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        nextName="password"
      />
      <PasswordField
        form={form}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={form.submit.run}
      />
      <Button
        label="Ask for a new code"
        variant="link"
        onPress={navigation.goBack}
        className="self-start"
      />
    </FormScreen>
  );
}
