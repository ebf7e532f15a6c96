import type { ReactElement } from 'react';
import { object } from 'yup';
import { FormScreen, PasswordField, useFormModel } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Text } from '../../../shared/ui';
import { EmailField } from '../components/EmailField';
import { emailRule, newPasswordRule } from '../domain/credentialRules';
import { useAuthenticator } from '../hooks/authenticator';

const schema = object({ email: emailRule, password: newPasswordRule });

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const authenticator = useAuthenticator();
  const form = useFormModel({
    schema,
    defaultValues: { email: route.params.email, password: '' },
    onSubmit: values => authenticator.signIn('/auth/signup', values),
  });

  return (
    <FormScreen
      form={form}
      submitLabel="Create account"
      shouldConfirmDiscard={false}
      isConnectionRequired
    >
      <Text tone="neutral" className="pb-2">
        One account keeps your reports, projects and receipts together, on every
        phone you use.
      </Text>
      <EmailField form={form} name="email" nextName="password" />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        isNew
        onSubmitEditing={form.submit.run}
      />
    </FormScreen>
  );
}
