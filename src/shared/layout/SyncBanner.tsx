import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount, joinDetails } from '../format/text';
import { useStackNavigation } from '../navigation/routes';
import {
  isRejected,
  useEdits,
  useIsOnline,
  useRows,
  useSendFailure,
} from '../sync';
import { Notice } from '../ui';

/** Returns null when synchronization needs no attention. */
function useSyncProblem(): ComponentProps<typeof Notice> | null {
  const edits = useEdits();
  const isOnline = useIsOnline();
  const failure = useSendFailure();
  const { isLoaded, loadError } = useRows();

  const rejectedCount = edits.filter(isRejected).length;
  if (rejectedCount > 0) {
    return {
      tone: 'destructive',
      title: joinDetails(
        !isOnline && 'Offline',
        `${formatCount(rejectedCount, 'change')} couldn't be saved`,
      ),
    };
  }
  const hasStaleRows = isLoaded && loadError !== null;
  if (isOnline && !failure && !hasStaleRows) {
    return null;
  }
  return {
    tone: 'caution',
    icon: CloudOff,
    title: joinDetails(
      isOnline ? "Can't reach Lintel" : 'Offline',
      edits.length > 0 &&
        `${formatCount(edits.length, 'change')} will sync later`,
    ),
  };
}

export function SyncBanner({
  className,
}: {
  className?: string;
}): ReactElement | null {
  const navigation = useStackNavigation();
  const problem = useSyncProblem();
  const hasEdits = useEdits().length > 0;
  if (!problem) {
    return null;
  }
  return (
    <View className={className}>
      <Notice
        {...problem}
        onPress={hasEdits ? () => navigation.navigate('SyncStatus') : undefined}
      />
    </View>
  );
}
