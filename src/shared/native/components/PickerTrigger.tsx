import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';

interface PickerTriggerProps {
  label: string;
  valueText?: string;
  onPress(): void;
  children: ReactNode;
}

export function PickerTrigger({
  label,
  valueText,
  onPress,
  children,
}: PickerTriggerProps): ReactElement {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={valueText}
      onPress={handlePress}
      className="active:opacity-70"
    >
      {children}
    </Pressable>
  );
}
