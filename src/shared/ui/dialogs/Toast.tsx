import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet, Text, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../useAnnouncement';

const DISPLAY_DURATION_MS = 5000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

interface ToastProps {
  message: string;
  onHide(): void;
}

export function Toast({ message, onHide }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();

  useAnnouncement(message);
  useEffect(() => {
    // An open keyboard would cover the message.
    Keyboard.dismiss();
    const timer = setTimeout(onHide, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, onHide]);

  return (
    <Animated.View
      entering={FadeIn}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View
        accessible
        role="alert"
        className="rounded-xl bg-foreground px-4 py-3"
      >
        <Text className="text-sm font-semibold text-background">{message}</Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 24,
    right: 24,
    pointerEvents: 'none',
  },
});
