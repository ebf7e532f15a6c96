import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import {
  formatMoney,
  parseMoney,
  removeStaleSeparators,
} from '../format/money';
import { TextField, type TextFieldProps } from './TextField';

function formatWholeAmount(text: string): string {
  const amount = parseMoney(text);
  return amount !== null && Number.isInteger(amount)
    ? formatMoney(amount)
    : text;
}

export function MoneyField<Values extends FieldValues>({
  hint,
  ...props
}: TextFieldProps<Values>): ReactElement {
  const amount = parseMoney(
    useWatch({ control: props.form.control, name: props.name }),
  );
  const hasCents = amount !== null && !Number.isInteger(amount);
  return (
    <TextField
      inputMode="decimal"
      placeholder="$"
      formatOnChange={removeStaleSeparators}
      formatOnBlur={formatWholeAmount}
      hint={hasCents ? `Saved as ${formatMoney(Math.round(amount))}` : hint}
      {...props}
    />
  );
}
