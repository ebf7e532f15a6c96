import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, IconTile } from '../components/Icon';
import { Text } from '../components/Text';
import type { MenuItem } from './useDialogs';

interface MenuContentProps {
  items: readonly MenuItem[];
  onClose(action: () => unknown): void;
}

export function MenuContent({
  items,
  onClose,
}: MenuContentProps): ReactElement {
  return (
    <View>
      {items.map((item, index) => (
        <Pressable
          key={index}
          role={item.isSelected === undefined ? 'button' : 'radio'}
          aria-checked={item.isSelected}
          onPress={() => onClose(item.onSelect)}
          disabled={item.isDisabled}
          className={clsx(
            'flex-row items-center gap-3 py-2 active:opacity-60',
            item.isDisabled && 'opacity-50',
          )}
        >
          <IconTile icon={item.icon} tone={item.tone} />
          <View className="flex-1">
            <Text
              variant="cardTitle"
              tone={item.tone === 'destructive' ? 'destructive' : 'foreground'}
            >
              {item.label}
            </Text>
            {Boolean(item.description) && (
              <Text variant="detail" tone="neutral">
                {item.description}
              </Text>
            )}
          </View>
          {item.isSelected && <Icon icon={Check} tone="primary" />}
        </Pressable>
      ))}
    </View>
  );
}
