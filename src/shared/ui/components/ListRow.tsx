import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

interface ListRowProps extends Partial<RowPosition>, PressableProps {
  children: ReactNode;
  /** A second control, beside the pressable area. */
  trailing?: ReactNode;
}

/** Draws its own part of a card, so that a virtualized list looks like one. */
export function ListRow({
  isFirst,
  isLast,
  children,
  trailing,
  ...props
}: ListRowProps): ReactElement {
  return (
    <View
      className={clsx(
        'border-x border-border bg-card px-4',
        isFirst && 'rounded-t-2xl border-t',
        isLast && 'rounded-b-2xl border-b',
      )}
    >
      {!isFirst && <View className="h-px bg-border" />}
      <View className="flex-row items-center">
        <Pressable
          role="button"
          className="min-h-14 flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
          {...props}
        >
          {children}
        </Pressable>
        {trailing}
      </View>
    </View>
  );
}
