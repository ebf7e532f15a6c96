import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import type { OptionPickerProps } from '../../services';
import { useColors } from '../../ui';
import { WheelSheet } from './WheelSheet';

export function OptionPicker({
  label,
  options,
  value,
  onChange,
  children,
}: OptionPickerProps): ReactElement {
  const colors = useColors();
  const items = options.map(option => (
    <Picker.Item key={option.value} {...option} color={colors.foreground} />
  ));

  if (Platform.OS === 'android') {
    return (
      <View>
        <View aria-hidden>{children}</View>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onFocus={() => Keyboard.dismiss()}
          onValueChange={selectedValue => onChange(selectedValue)}
          style={styles.overlay}
        >
          {items}
        </Picker>
      </View>
    );
  }

  return (
    <WheelSheet
      label={label}
      value={value}
      valueText={options.find(option => option.value === value)?.label}
      onChange={onChange}
      renderWheel={(draft, setDraft) => (
        <Picker
          selectedValue={draft}
          onValueChange={selectedValue => setDraft(selectedValue)}
        >
          {items}
        </Picker>
      )}
    >
      {children}
    </WheelSheet>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  overlay: { ...StyleSheet.absoluteFill, opacity: 0.01 },
});
