import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../ui';
import { FieldLayout, type FieldProps, InputBox } from './Field';

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, TextInputProps {
  /** The field that the return key moves to. */
  nextName?: Path<Values>;
  /** A field whose validity depends on this one. */
  dependentName?: Path<Values>;
  formatOnChange?(text: string, previousText: string): string;
  formatOnBlur?(text: string): string;
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  nextName,
  dependentName,
  formatOnChange = text => text,
  formatOnBlur,
  trailing,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { deps: dependentName },
  });
  const [isFocused, setIsFocused] = useState(false);
  const colors = useColors();
  const returnKeyType = nextName ? 'next' : 'done';

  function handleBlur(): void {
    setIsFocused(false);
    if (formatOnBlur) {
      field.onChange(formatOnBlur(field.value));
    }
    field.onBlur();
  }

  return (
    <FieldLayout
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <InputBox isInvalid={fieldState.invalid} isFocused={isFocused}>
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={text =>
            field.onChange(formatOnChange(text, field.value))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          returnKeyType={inputProps.multiline ? undefined : returnKeyType}
          submitBehavior={nextName && 'submit'}
          onSubmitEditing={nextName && (() => form.setFocus(nextName))}
          placeholderTextColor={colors['muted-foreground']}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // `text-base` sets a line height, which shifts typed text on iOS.
          className={clsx(
            'min-w-0 flex-1 px-4 py-3 text-[16px] text-foreground',
            inputProps.multiline ? 'max-h-48 min-h-28' : 'min-h-[46px]',
          )}
          {...inputProps}
        />
        {trailing}
      </InputBox>
    </FieldLayout>
  );
}
