import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import {
  NeedsConnection,
  RefreshableList,
  StackScreen,
} from '../../../shared/layout';
import {
  isRejected,
  useEdits,
  useIsOnline,
  useSession,
} from '../../../shared/sync';
import { Button, EmptyState, useAction } from '../../../shared/ui';
import { EditCard } from '../components/EditCard';

export function SyncStatusScreen(): ReactElement {
  const { sender } = useSession();
  const isOnline = useIsOnline();
  const edits = useEdits();
  const pendingEdits = edits.filter(edit => !isRejected(edit));
  const sync = useAction(() => sender.flushEdits());

  const footer = isOnline ? (
    <Button label="Sync now" isBusy={sync.isRunning} onPress={sync.run} />
  ) : (
    <NeedsConnection />
  );
  return (
    <StackScreen footer={pendingEdits.length > 0 && footer}>
      <RefreshableList
        data={[...edits.filter(isRejected), ...pendingEdits]}
        renderItem={({ item }) => <EditCard edit={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title="Everything is synced"
            message="Changes you make offline wait here until you are back online."
          />
        }
      />
    </StackScreen>
  );
}
