import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

const CARD_CLASSES = 'rounded-2xl border border-border bg-card p-4';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  className?: string;
}

export function Card({
  children,
  onPress,
  className,
}: CardProps): ReactElement {
  if (!onPress) {
    return <View className={clsx(CARD_CLASSES, className)}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(CARD_CLASSES, 'active:opacity-70', className)}
    >
      {children}
    </Pressable>
  );
}

interface StatCardProps {
  label: string;
  value: string;
  onPress?(): void;
}

/** Shares a wrapping row with another, and takes a whole row if it must. */
export function StatCard({
  label,
  value,
  onPress,
}: StatCardProps): ReactElement {
  return (
    <Card onPress={onPress} className="min-w-[46%] max-w-full grow gap-0.5">
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      <Text variant="heading" isAmount>
        {value}
      </Text>
    </Card>
  );
}
