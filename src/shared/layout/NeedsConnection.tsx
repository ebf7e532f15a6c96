import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../ui';

export const NEEDS_CONNECTION = 'Needs a connection';

export function NeedsConnection(): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Icon icon={CloudOff} tone="caution" size={16} />
      <Text variant="label" tone="caution" className="shrink">
        {NEEDS_CONNECTION}
      </Text>
    </View>
  );
}
