import { useHeaderHeight } from '@react-navigation/elements';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface StackScreenProps {
  children: ReactNode;
  /** Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
}

export function StackScreen({
  children,
  footer,
}: StackScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const hasFooter = Boolean(footer);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={headerHeight - insets.bottom}
      style={styles.container}
    >
      <View className="flex-1">{children}</View>
      {hasFooter && (
        <View className="gap-2 border-t border-border bg-card px-6 py-3">
          {footer}
        </View>
      )}
      <View
        className={clsx(hasFooter ? 'bg-card' : 'bg-background')}
        style={{ height: insets.bottom }}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
