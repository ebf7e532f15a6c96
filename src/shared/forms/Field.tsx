import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Icon, Text, useAnnouncement, useIsNarrowScreen } from '../ui';

export interface FieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface FieldLayoutProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

export function FieldLayout({
  label,
  hint,
  errorMessage,
  children,
}: FieldLayoutProps): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <View className="gap-1.5 pb-1">
      <Text variant="label">{label}</Text>
      {children}
      {errorMessage !== undefined && (
        <View
          accessible
          role="alert"

          className="flex-row gap-1.5"
        >
          <View className="pt-0.5">
            <Icon icon={CircleAlert} tone="destructive" size={16} />
          </View>
          <Text variant="detail" tone="destructive" className="flex-1">
            {errorMessage}
          </Text>
        </View>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="caption" tone="neutral">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface InputBoxProps {
  isInvalid?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function InputBox({
  isInvalid,
  isFocused,
  children,
}: InputBoxProps): ReactElement {
  const validBorder = isFocused ? 'border-primary' : 'border-border';
  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center rounded-xl border bg-card',
        isInvalid ? 'border-destructive' : validBorder,
      )}
    >
      {children}
    </View>
  );
}

/** Puts two fields side by side where the screen is wide enough. */
export function FieldPair({
  children,
}: {
  children: [ReactNode, ReactNode];
}): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const columnClass = isNarrow ? 'w-full' : 'flex-1';
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className={columnClass}>{children[0]}</View>
      <View className={columnClass}>{children[1]}</View>
    </View>
  );
}
