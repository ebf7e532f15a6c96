import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';

interface ActionCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  onPress(): void;
  tone?: Tone;
}

export function ActionCard({
  icon,
  title,
  description,
  onPress,
  tone,
}: ActionCardProps): ReactElement {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3.5">
      <IconTile icon={icon} tone={tone} size="medium" />
      <View className="flex-1">
        <Text variant="cardTitle">{title}</Text>
        <Text variant="detail" tone="neutral">
          {description}
        </Text>
      </View>
      <Icon icon={ChevronRight} />
    </Card>
  );
}
