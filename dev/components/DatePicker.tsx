import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ChangeEvent, ReactElement } from 'react';
import { View } from 'react-native';
import type { DatePickerProps } from '../../src/shared/services';

function formatInputValue(date?: Date | null): string {
  return date ? formatISO(date, { representation: 'date' }) : '';
}

export function DatePicker({
  label,
  value,
  maximumDate,
  onChange,
  children,
}: DatePickerProps): ReactElement {
  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.value && target.validity.valid) {
      onChange(parseISO(target.value));
    }
  }

  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        className="overlay-control"
        aria-label={label}
        value={formatInputValue(value)}
        max={formatInputValue(maximumDate) || '9999-12-31'}
        onChange={handleChange}
      />
    </View>
  );
}
