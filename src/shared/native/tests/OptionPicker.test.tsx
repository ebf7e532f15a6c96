import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { OptionPicker } from '../components/OptionPicker';
import { SafeAreaWrapper } from './support/SafeAreaWrapper';

jest.mock('@react-native-picker/picker', () => ({
  Picker: Object.assign(() => null, { Item: () => null }),
}));

const OPTIONS = [
  { value: 'main', label: 'Main house' },
  { value: 'cabin', label: 'Lake cabin' },
];

function renderPicker(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
  const onChange = jest.fn();
  render(
    <OptionPicker
      label="Home"
      options={OPTIONS}
      value="main"
      onChange={onChange}
    >
      <View />
    </OptionPicker>,
    { wrapper: SafeAreaWrapper },
  );
  return onChange;
}

function selectCabin() {
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'cabin', 1);
}

test('announces the selected option on iOS', () => {
  renderPicker('ios');

  expect(screen.getByRole('button', { name: 'Home' })).toHaveAccessibilityValue(
    { text: 'Main house' },
  );
});

test('commits the option on Done on iOS', () => {
  const onChange = renderPicker('ios');

  fireEvent.press(screen.getByRole('button', { name: 'Home' }));
  selectCabin();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([['cabin']]);
});

test('keeps the option when the sheet is cancelled on iOS', () => {
  const onChange = renderPicker('ios');

  fireEvent.press(screen.getByRole('button', { name: 'Home' }));
  selectCabin();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onChange).not.toHaveBeenCalled();
});

test('commits the option on selection on Android', () => {
  const onChange = renderPicker('android');

  selectCabin();

  expect(onChange.mock.calls).toEqual([['cabin']]);
});
