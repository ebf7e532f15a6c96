import type { ReactElement } from 'react';
import { object } from 'yup';
import type { SessionResponse } from '../../../shared/api/types';
import { FormScreen, PasswordField, useFormModel } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/sync';
import { Footnote, useDialogs } from '../../../shared/ui';
import { currentPasswordRule, newPasswordRule } from '../../auth';

const schema = object({
  currentPassword: currentPasswordRule,
  newPassword: newPasswordRule,
});

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactElement {
  const { api, tokens } = useSession();
  const { showToast } = useDialogs();
  const form = useFormModel({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(values) {
      await tokens.replaceTokens(() =>
        api.post<SessionResponse>('/account/password', values),
      );
      showToast('Password changed.');
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} isConnectionRequired>
      <PasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        nextName="newPassword"
      />
      <PasswordField
        form={form}
        name="newPassword"
        label="New password"
        isNew
        onSubmitEditing={form.submit.run}
      />
      <Footnote text="Your other devices will be signed out." />
    </FormScreen>
  );
}
