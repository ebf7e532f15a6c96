import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { Finding, Project } from '../../../shared/api/types';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/sync';
import { type Action, useAction, useDialogs } from '../../../shared/ui';
import { isAddedByOwner } from '../domain/findings';

/** What the ledger shows until the server has created the project. */
function createPendingProject(finding: Finding): Partial<Project> {
  return {
    homeId: finding.homeId,
    findingId: finding.id,
    title: finding.title,
    status: 'planned',
    priority: finding.priority,
    estLow: finding.costLow,
    estHigh: finding.costHigh,
    category: null,
    notes: '',
    completedAt: null,
    conversationId: null,
  };
}

export interface FindingActions {
  addToLedger: Action;
  restore: Action;
  showFindingMenu(): void;
}

export function useFindingActions(finding: Finding): FindingActions {
  const navigation = useStackNavigation();
  const { writer } = useSession();
  const { showMenu, confirmDeletion } = useDialogs();

  const addToLedger = useAction(async () => {
    // The project takes the finding's id, so two offline devices make one project.
    const project = await writer.createRow(
      'projects',
      { id: finding.id },
      {
        url: `/findings/${finding.id}/project`,
        localFields: createPendingProject(finding),
      },
    );
    navigation.navigate('ProjectDetail', { projectId: project.id });
  });

  const setDismissed = (isDismissed: boolean): Promise<void> =>
    writer.updateRow('findings', finding, { isDismissed });
  const restore = useAction(() => setDismissed(false));

  function confirmFindingDeletion(): void {
    confirmDeletion({
      noun: 'finding',
      consequence: 'A project made from it stays in your ledger.',
      onDelete() {
        navigation.goBack();
        return writer.deleteRow('findings', finding);
      },
    });
  }

  function showFindingMenu(): void {
    showMenu(finding.title, [
      {
        label: 'Edit finding',
        icon: Pencil,
        onSelect: () =>
          navigation.navigate('FindingForm', {
            reportId: finding.reportId,
            findingId: finding.id,
          }),
      },
      finding.isDismissed
        ? { label: 'Restore', icon: RotateCcw, onSelect: restore.run }
        : {
            label: 'Dismiss',
            description: 'Already fixed, or not a problem',
            icon: CircleCheck,
            tone: 'success',
            onSelect: () => setDismissed(true),
          },
      isAddedByOwner(finding) && {
        label: 'Delete finding',
        icon: Trash,
        tone: 'destructive',
        onSelect: confirmFindingDeletion,
      },
    ]);
  }

  return { addToLedger, restore, showFindingMenu };
}
