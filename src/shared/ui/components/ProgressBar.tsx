import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '../theme';

interface ProgressBarProps {
  label: string;
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  fraction,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-muted"
    >
      <View
        className={clsx('h-full rounded-full', TONES[tone].fill)}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
