import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { LIMITS } from '../api/limits';
import { IconButton } from '../ui';
import { TextField, type TextFieldProps } from './TextField';

interface PasswordFieldProps<
  Values extends FieldValues,
> extends TextFieldProps<Values> {
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: PasswordFieldProps<Values>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={
        isNew ? `At least ${LIMITS.minPasswordLength} characters.` : undefined
      }
      trailing={
        <IconButton
          label={isVisible ? 'Hide password' : 'Show password'}
          icon={isVisible ? EyeOff : Eye}
          tone="neutral"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
