import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { type Tone, TONES, useColors } from '../theme';

export function Spinner({ tone = 'primary' }: { tone?: Tone }): ReactElement {
  const colors = useColors();
  return (
    <ActivityIndicator aria-label="Working" color={colors[TONES[tone].token]} />
  );
}
