import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { OptionPickerProps } from '../../src/shared/services';

export function OptionPicker({
  label,
  options,
  value,
  onChange,
  children,
}: OptionPickerProps): ReactElement {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <select
        className="overlay-control"
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value)}
      >
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </View>
  );
}
