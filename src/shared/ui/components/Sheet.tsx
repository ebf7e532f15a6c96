import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  FadeInDown,
  useReducedMotion,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Text } from './Text';

const ENTERING_ANIMATION = FadeInDown.duration(180);

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View className="flex-1 bg-black/50">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="min-h-20 grow"
        />
        <Animated.View entering={ENTERING_ANIMATION} style={styles.panel}>
          <View
            className="shrink rounded-t-3xl bg-card"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 pl-6 pr-3 pt-3">
              <Text
                role="heading"
                variant="heading"
                numberOfLines={3}
                className="flex-1"
              >
                {title}
              </Text>
              <IconButton
                label="Close"
                icon={X}
                tone="neutral"
                onPress={onClose}
              />
            </View>
            <ScrollView
              bounces={false}
              contentContainerClassName="px-6 pb-4 pt-1"
            >
              {children}
            </ScrollView>
          </View>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ panel: { flexShrink: 1 } });
