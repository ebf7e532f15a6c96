import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import type { ListResource } from '../api/queryKeys';
import { useSyncState } from '../sync';
import { Badge } from '../ui';

/** Most edits are sent sooner than this, and never flash the badge. */
const PENDING_DELAY_MS = 700;

interface SyncBadgeProps {
  resource: ListResource;
  rowId: string;
}

export function SyncBadge({
  resource,
  rowId,
}: SyncBadgeProps): ReactElement | null {
  const state = useSyncState(resource, rowId);
  const [settledState] = useDebounce(state, PENDING_DELAY_MS);
  if (state === 'synced' || settledState === 'synced') {
    return null;
  }
  return (
    <View className="flex-row pt-1">
      {state === 'rejected' ? (
        <Badge label="Not saved" tone="destructive" icon={CircleAlert} />
      ) : (
        <Badge label="Waiting to sync" tone="caution" icon={CloudUpload} />
      )}
    </View>
  );
}
