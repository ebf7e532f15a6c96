import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface FootnoteProps {
  text: string;
  icon?: LucideIcon;
}

export function Footnote({ text, icon = Info }: FootnoteProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon icon={icon} size={15} />
      <Text variant="caption" tone="neutral" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function Disclaimer(): ReactElement {
  return (
    <Footnote text="Estimates are for information only. They are not appraisals, inspections, quotes or professional advice." />
  );
}
