import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { type Tone, TONES } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: LucideIcon;
  onPress?(): void;
}

export function Notice({
  tone,
  title,
  message,
  icon = CircleAlert,
  onPress,
}: NoticeProps): ReactElement {
  const className = clsx(
    'min-h-11 flex-row items-center gap-3 rounded-xl px-4 py-3',
    TONES[tone].tint,
  );
  const content = (
    <>
      <Icon icon={icon} tone={tone} size={message ? 22 : 18} />
      <View className="flex-1">
        <Text variant="label" tone={message ? 'foreground' : tone}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="detail" tone="neutral">
            {message}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="alert" className={className}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(className, 'active:opacity-70')}
    >
      {content}
      <Icon icon={ChevronRight} size={18} />
    </Pressable>
  );
}
