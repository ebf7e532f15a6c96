import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme';
import { Icon } from './Icon';
import { SplitRow } from './SplitRow';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function SectionHeader({
  title,
  detail,
  tone = 'neutral',
  icon,
}: SectionHeaderProps): ReactElement {
  return (
    <SplitRow className="pb-2.5 pt-3">
      <View className="shrink flex-row items-center gap-1.5">
        {icon && <Icon icon={icon} tone={tone} size={14} />}
        <Text role="heading" variant="section" tone={tone} className="shrink">
          {title}
        </Text>
      </View>
      {detail !== undefined && (
        <Text variant="caption" tone="neutral" isAmount>
          {detail}
        </Text>
      )}
    </SplitRow>
  );
}

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
}

export function Section({ children, ...header }: SectionProps): ReactElement {
  return (
    <View>
      <SectionHeader {...header} />
      {children}
    </View>
  );
}
