import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { formatDate } from '../../format/dates';
import type { DatePickerProps } from '../../services';
import { PickerTrigger } from './PickerTrigger';
import { WheelSheet } from './WheelSheet';

export function DatePicker({
  label,
  value,
  maximumDate,
  onChange,
  children,
}: DatePickerProps): ReactElement {
  const valueText = value ? formatDate(value.toISOString()) : undefined;
  const initialDate = value ?? new Date();

  function openAndroidDialog(): void {
    DateTimePickerAndroid.open({
      maximumDate,
      value: initialDate,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  if (Platform.OS === 'android') {
    return (
      <PickerTrigger
        label={label}
        valueText={valueText}
        onPress={openAndroidDialog}
      >
        {children}
      </PickerTrigger>
    );
  }

  return (
    <WheelSheet
      label={label}
      value={initialDate}
      valueText={valueText}
      onChange={onChange}
      renderWheel={(draft, setDraft) => (
        <View className="items-center">
          <DateTimePicker
            maximumDate={maximumDate}
            mode="date"
            display="spinner"
            value={draft}
            onValueChange={(_event, date) => setDraft(date)}
          />
        </View>
      )}
    >
      {children}
    </WheelSheet>
  );
}
