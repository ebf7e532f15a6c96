import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export function SafeAreaWrapper({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
  );
}
