import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface SplitRowProps {
  children: ReactNode;
  className?: string;
}

/** Puts its children at opposite ends, and wraps when they do not fit. */
export function SplitRow({ children, className }: SplitRowProps): ReactElement {
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center justify-between gap-x-3',
        className,
      )}
    >
      {children}
    </View>
  );
}
