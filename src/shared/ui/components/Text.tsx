import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { type Tone, TONES } from '../theme';

const VARIANT_CLASSES = {
  display: 'text-[28px] font-bold leading-9 tracking-tight',
  title: 'text-2xl font-bold tracking-tight',
  heading: 'text-xl font-bold',
  cardTitle: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-semibold',
  detail: 'text-sm',
  badge: 'text-xs font-semibold',
  caption: 'text-xs',
  section: 'text-xs font-semibold uppercase tracking-wide',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
  /** Uses tabular figures. */
  isAmount?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'foreground',
  isAmount,
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={clsx(VARIANT_CLASSES[variant], TONES[tone].text, className)}
      style={isAmount ? styles.amount : undefined}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
});
