import { endOfToday } from 'date-fns/endOfToday';
import { parseISO } from 'date-fns/parseISO';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { formatDate, formatIsoDate } from '../format/dates';
import { useServices } from '../services';
import { Chip, ChipGroup, Icon, IconButton, type Option, Text } from '../ui';
import { FieldLayout, type FieldProps, InputBox } from './Field';

interface PickerBoxProps {
  text: string | undefined;
  icon: LucideIcon;
  isEmpty: boolean;
  isInvalid: boolean;
}

function PickerBox({
  text,
  icon,
  isEmpty,
  isInvalid,
}: PickerBoxProps): ReactElement {
  return (
    <InputBox isInvalid={isInvalid}>
      <Text
        tone={isEmpty ? 'neutral' : 'foreground'}
        className="flex-1 px-4 py-2.5"
      >
        {text}
      </Text>
      <View className="pr-3.5">
        <Icon icon={icon} size={18} />
      </View>
    </InputBox>
  );
}

interface DateFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  isClearable?: boolean;
}

/** Holds a date that is not in the future as `yyyy-MM-dd`, or ''. */
export function DateField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  isClearable,
}: DateFieldProps<Values>): ReactElement {
  const { DatePicker } = useServices().components;
  const { field, fieldState } = useController({ control: form.control, name });
  const isEmpty = field.value === '';
  return (
    <FieldLayout
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <View className="flex-row items-center">
        <View className="flex-1">
          <DatePicker
            label={label}
            value={isEmpty ? null : parseISO(field.value)}
            maximumDate={endOfToday()}
            onChange={date => field.onChange(formatIsoDate(date))}
          >
            <PickerBox
              text={isEmpty ? 'Choose a date' : formatDate(field.value)}
              icon={Calendar}
              isEmpty={isEmpty}
              isInvalid={fieldState.invalid}
            />
          </DatePicker>
        </View>
        {isClearable && !isEmpty && (
          <IconButton
            label="Clear date"
            icon={X}
            tone="neutral"
            onPress={() => field.onChange('')}
          />
        )}
      </View>
    </FieldLayout>
  );
}

interface OptionFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  options: readonly Option[];
}

export function SelectField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
}: OptionFieldProps<Values>): ReactElement {
  const { OptionPicker } = useServices().components;
  const { field, fieldState } = useController({ control: form.control, name });
  const selectedOption =
    options.find(option => option.value === field.value) ?? options[0];
  return (
    <FieldLayout
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <OptionPicker
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      >
        <PickerBox
          text={selectedOption?.label}
          icon={ChevronDown}
          isEmpty={field.value === ''}
          isInvalid={fieldState.invalid}
        />
      </OptionPicker>
    </FieldLayout>
  );
}

export function ChipField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
}: OptionFieldProps<Values>): ReactElement {
  const { field } = useController({ control: form.control, name });
  return (
    <FieldLayout label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} className="-my-1">
        <ChipGroup>
          {options.map(option => (
            <Chip
              key={option.value}
              label={option.label}
              isSelected={option.value === field.value}
              onPress={() => field.onChange(option.value)}
            />
          ))}
        </ChipGroup>
      </View>
    </FieldLayout>
  );
}
