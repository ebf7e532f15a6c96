import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../../shared/forms';

export function EmailField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'label'>,
): ReactElement {
  return (
    <TextField
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
