import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../../shared/api/errors';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { HistoryEvent } from '../../../shared/api/types';
import { formatShortDate } from '../../../shared/format/dates';
import {
  isOnServer,
  useEdits,
  useIsOnline,
  useSession,
} from '../../../shared/sync';
import { Button, RowsSkeleton, Section, Text } from '../../../shared/ui';

function TimelineEntry({
  event,
  isLast,
}: {
  event: HistoryEvent;
  isLast: boolean;
}): ReactElement {
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center pt-1.5">
        <View className="h-2.5 w-2.5 rounded-full bg-primary" />
        {!isLast && <View className="-mb-1.5 w-px flex-1 bg-border" />}
      </View>
      <Text variant="detail" className={clsx('flex-1', !isLast && 'pb-3')}>
        {event.summary}
      </Text>
      <Text variant="caption" tone="neutral" className="pt-0.5">
        {formatShortDate(event.at)}
      </Text>
    </View>
  );
}

function Timeline({ projectId }: { projectId: string }): ReactElement {
  const { api } = useSession();
  const isOnline = useIsOnline();
  const isCreated = isOnServer(useEdits(), 'projects', projectId);
  const {
    data: events,
    error,
    refetch,
  } = useQuery({
    queryKey: queryKeys.history(projectId),
    queryFn: async ({ signal }) =>
      (
        await api.get<HistoryEvent[]>(`/projects/${projectId}/history`, {
          signal,
        })
      ).data,
    enabled: isOnline && isCreated,
  });

  if (events && isCreated) {
    return (
      <View>
        {events.map((event, index) => (
          <TimelineEntry
            key={event.id}
            event={event}
            isLast={index === events.length - 1}
          />
        ))}
      </View>
    );
  }
  if (!isOnline || !isCreated) {
    return (
      <Text variant="detail" tone="neutral">
        The history appears after the next sync.
      </Text>
    );
  }
  if (!error) {
    return <RowsSkeleton rowCount={1} />;
  }
  return (
    <View className="items-start">
      <Text variant="detail" tone="neutral">
        {getErrorMessage(error)}
      </Text>
      <Button label="Retry" variant="link" onPress={refetch} />
    </View>
  );
}

export function HistorySection({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  return (
    <Section title="History">
      <Timeline projectId={projectId} />
    </Section>
  );
}
