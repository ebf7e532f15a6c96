import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import {
  RefreshControl,
  type RefreshControlProps,
  StyleSheet,
} from 'react-native';
import { useSession } from '../sync';
import { useAction, useColors } from '../ui';
import { ScrollContent } from './ScrollContent';

function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { rowCache, sender } = useSession();
  const colors = useColors();
  const refresh = useAction(() => {
    void sender.sendPendingEdits();
    return rowCache.refetchResources();
  });
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={colors['muted-foreground']}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}

export function RefreshableContent({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollContent refreshControl={useRefreshControl()}>
      {children}
    </ScrollContent>
  );
}

// FlashList would otherwise scroll along with a row that a new sort has moved.
const FIXED_SCROLL_POSITION = { disabled: true };

export function RefreshableList<Item extends { id: string }>(
  props: FlashListProps<Item>,
): ReactElement {
  return (
    <FlashList
      keyExtractor={item => item.id}
      refreshControl={useRefreshControl()}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 24, paddingTop: 8, paddingBottom: 24 },
});
