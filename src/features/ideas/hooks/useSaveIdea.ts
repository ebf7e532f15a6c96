import type { Project } from '../../../shared/api/types';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/sync';
import { type Action, useAction } from '../../../shared/ui';

/** An `approachIndex` of null saves the idea without a cost range. */
export function useSaveIdea(
  conversationId: string,
  approachIndex: number | null,
): Action {
  const navigation = useStackNavigation();
  const { api, rowCache } = useSession();

  return useAction(async () => {
    const { data: project } = await api.post<Project>(
      `/ideas/${conversationId}/project`,
      { approachIndex },
    );
    await Promise.all([
      rowCache.storeRow('projects', project),
      rowCache.refetchResources(['ideas']),
    ]);
    navigation.replace('ProjectDetail', { projectId: project.id });
  });
}
