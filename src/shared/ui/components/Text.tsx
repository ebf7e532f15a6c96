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

const MAX_HEADER_FONT_SCALE = 1.25;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
  /** Uses tabular figures. */
  isAmount?: boolean;
  /** Limits enlargement, so that a fixed header leaves room for the content. */
  isInFixedHeader?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'foreground',
  isAmount,
  isInFixedHeader,
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={clsx(VARIANT_CLASSES[variant], TONES[tone].text, className)}
      style={isAmount ? styles.amount : undefined}
      maxFontSizeMultiplier={
        isInFixedHeader ? MAX_HEADER_FONT_SCALE : undefined
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
});
