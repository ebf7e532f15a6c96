import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { DatePicker } from '../components/DatePicker';
import { SafeAreaWrapper } from './support/SafeAreaWrapper';

const PICKED_DATE = new Date(2019, 5, 14);
const CHANGE_EVENT = {
  nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 },
};

function openPicker(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
  const onChange = jest.fn();
  render(
    <DatePicker
      label="Purchase date"
      value={new Date(2024, 0, 2)}
      onChange={onChange}
    >
      <View />
    </DatePicker>,
    { wrapper: SafeAreaWrapper },
  );
  pressButton('Purchase date');
  return onChange;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function selectWheelDate() {
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    CHANGE_EVENT,
    PICKED_DATE,
  );
}

test('commits the date on Done on iOS', () => {
  const onChange = openPicker('ios');

  selectWheelDate();
  pressButton('Done');

  expect(onChange.mock.calls).toEqual([[new Date(2019, 5, 14)]]);
});

test('discards the date of a cancelled sheet on iOS', () => {
  const onChange = openPicker('ios');
  selectWheelDate();
  pressButton('Close');

  pressButton('Purchase date');
  pressButton('Done');

  expect(onChange.mock.calls).toEqual([[new Date(2024, 0, 2)]]);
});

test('commits the date of the dialog on Android', () => {
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(dialog =>
      dialog.onValueChange?.(CHANGE_EVENT, PICKED_DATE),
    );

  expect(openPicker('android')).toHaveBeenCalledWith(new Date(2019, 5, 14));
});

test('keeps the date when the dialog is cancelled on Android', () => {
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(dialog => dialog.onDismiss?.());

  expect(openPicker('android')).not.toHaveBeenCalled();
});
