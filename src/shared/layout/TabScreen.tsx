import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../ui';
import { SyncBanner } from './SyncBanner';

interface TabTitleProps {
  title: string;
  subtitle: string;
  /** Shown beside the title. */
  children?: ReactNode;
}

export function TabTitle({
  title,
  subtitle,
  children,
}: TabTitleProps): ReactElement {
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Text
          isInFixedHeader
          role="heading"
          variant="title"
          numberOfLines={2}
          className="shrink"
        >
          {title}
        </Text>
        {children}
      </View>
      {subtitle !== '' && (
        <Text isInFixedHeader variant="detail" tone="neutral">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

interface TabScreenProps {
  title: ReactNode;
  actions?: ReactNode;
  /** Stays fixed above the scrolling content. */
  toolbar?: ReactNode;
  children: ReactNode;
}

export function TabScreen({
  title,
  actions,
  toolbar,
  children,
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <View className="gap-2.5 px-6 pb-1 pt-2">
        <View className="min-h-[52px] flex-row items-center gap-2">
          <View className="flex-1">{title}</View>
          <View className="-mr-2.5 flex-row">{actions}</View>
        </View>
        <SyncBanner />
        {toolbar}
      </View>
      {children}
    </View>
  );
}
