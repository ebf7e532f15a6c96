import type { Project } from '../../../shared/api/types';
import { parseWholeDollars } from '../../../shared/format/money';
import {
  type FormModel,
  useFormModel,
  useRowDraft,
} from '../../../shared/forms';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/sync';
import { useSelectedHome } from '../../homes';
import {
  getProjectFormValues,
  parseProjectForm,
  type ProjectFormValues,
  projectSchema,
} from '../domain/projectForm';

export function useProjectForm(
  project: Project | undefined,
): FormModel<ProjectFormValues> {
  const navigation = useStackNavigation();
  const { writer } = useSession();
  const { home } = useSelectedHome();
  const { draft, saveChanges } = useRowDraft('projects', project);

  async function createProject(values: ProjectFormValues): Promise<void> {
    const { homeId, status, completedAt } = values;
    const { id: projectId } = await writer.createRow(
      'projects',
      { ...parseProjectForm(values), homeId, status },
      { localFields: { findingId: null, conversationId: null } },
    );

    const amount = parseWholeDollars(values.finalCost);
    if (status === 'complete' && amount) {
      await writer.createRow('expenses', {
        projectId,
        amount,
        date: completedAt,
        description: 'What it cost',
        vendor: null,
      });
    }
    navigation.replace('ProjectDetail', { projectId });
  }

  async function updateProject(values: ProjectFormValues): Promise<void> {
    await saveChanges(parseProjectForm(values));
    navigation.goBack();
  }

  return useFormModel({
    schema: projectSchema,
    defaultValues: getProjectFormValues(draft ?? { homeId: home?.id }),
    onSubmit: project ? updateProject : createProject,
  });
}
