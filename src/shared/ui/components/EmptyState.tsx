import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-5 py-10">
      <IconTile icon={icon} tone={tone} size="large" />
      <View className="max-w-full gap-2 px-4">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="neutral" className="text-center">
          {message}
        </Text>
      </View>
      <View className="max-w-full items-center gap-1">{children}</View>
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry(): void;
  isRetrying?: boolean;
  children?: ReactNode;
}

export function ErrorState({
  title,
  message,
  onRetry,
  isRetrying,
  children,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CloudAlert}
      tone="destructive"
      title={title}
      message={message}
    >
      <Button
        label="Retry"
        isBusy={isRetrying}
        onPress={onRetry}
        className="min-w-40"
      />
      {children}
    </EmptyState>
  );
}
