import { useHeaderHeight } from '@react-navigation/elements';
import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';

/** The footer with its button, and the message under a field. */
const CLEARANCE = 120;

/**
 * Returns a ref for a form's ScrollView. When the keyboard shrinks it, iOS
 * does not bring a focused multiline field back into view by itself.
 */
export function useScrollToFocusedInput(): RefObject<ScrollView | null> {
  const scrollView = useRef<ScrollView>(null);
  const headerHeight = useHeaderHeight();

  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        const input = TextInput.State.currentlyFocusedInput();
        if (input) {
          scrollView.current?.scrollResponderScrollNativeHandleToKeyboard(
            input,
            headerHeight + CLEARANCE,
            true,
          );
        }
      });
      return () => subscription.remove();
    }, [headerHeight]),
  );

  return scrollView;
}
