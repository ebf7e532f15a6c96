import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { Project } from '../../../shared/api/types';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/sync';
import { useDialogs } from '../../../shared/ui';

/** Returns a function that shows the project's menu. */
export function useProjectMenu(project: Project): () => void {
  const navigation = useStackNavigation();
  const { writer } = useSession();
  const { showMenu, confirmDeletion } = useDialogs();

  function confirmProjectDeletion(): void {
    confirmDeletion({
      noun: 'project',
      consequence:
        'Its expenses and history go with it. Its documents stay with the home.',
      onDelete() {
        navigation.goBack();
        return writer.deleteRow('projects', project);
      },
    });
  }

  return () =>
    showMenu(project.title, [
      {
        label: 'Edit project',
        icon: Pencil,
        onSelect: () =>
          navigation.navigate('ProjectForm', { projectId: project.id }),
      },
      {
        label: 'Delete project',
        icon: Trash,
        tone: 'destructive',
        onSelect: confirmProjectDeletion,
      },
    ]);
}
