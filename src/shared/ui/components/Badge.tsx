import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1',
        TONES[tone].tint,
      )}
    >
      {icon && <Icon icon={icon} tone={tone} size={13} />}
      <Text variant="badge" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
