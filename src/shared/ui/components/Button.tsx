import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { Tone } from '../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const BOX_CLASSES = 'min-h-[50px] rounded-xl px-5 py-2';

const VARIANTS = {
  primary: { className: `${BOX_CLASSES} bg-action`, tone: 'inverse' },
  secondary: {
    className: `${BOX_CLASSES} border border-border bg-card`,
    tone: 'foreground',
  },
  destructive: {
    className: `${BOX_CLASSES} bg-destructive/10`,
    tone: 'destructive',
  },
  link: { className: 'min-h-11 min-w-11', tone: 'primary' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  className,
}: ButtonProps): ReactElement {
  const { tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 active:opacity-70',
        VARIANTS[variant].className,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isBusy && <Spinner tone={tone} />}
      {icon && !isBusy && (
        <Icon icon={icon} tone={tone} size={variant === 'link' ? 16 : 20} />
      )}
      <Text
        variant={variant === 'link' ? 'label' : 'cardTitle'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  tone?: Tone;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  tone = 'foreground',
  isDisabled,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        isDisabled && 'opacity-50',
        className,
      )}
    >
      <Icon icon={icon} tone={tone} size={22} />
    </Pressable>
  );
}
