import type { Project } from '../../../shared/api/types';
import { parseWholeDollars } from '../../../shared/format/money';
import {
  type FormModel,
  useFormModel,
  useRowDraft,
} from '../../../shared/forms';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRows, useSession } from '../../../shared/sync';
import { useSelectedHome } from '../../homes';
import {
  getProjectFormValues,
  parseProjectForm,
  type ProjectFormValues,
  projectSchema,
} from '../domain/projectForm';

const FINAL_COST_DESCRIPTION = 'What it cost';

export function useProjectForm(
  project: Project | undefined,
  template?: Partial<Project>,
): FormModel<ProjectFormValues> {
  const navigation = useStackNavigation();
  const { writer } = useSession();
  const { expenses } = useRows();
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
        description: FINAL_COST_DESCRIPTION,
        vendor: null,
      });
    }
    navigation.replace('ProjectDetail', { projectId, isJustEntered: true });
  }

  async function updateProject(values: ProjectFormValues): Promise<void> {
    await saveChanges(parseProjectForm(values));
    // The expense that was entered with the project follows its date.
    const finalCost = expenses.find(
      expense =>
        expense.projectId === project?.id &&
        expense.date === project.completedAt &&
        expense.description === FINAL_COST_DESCRIPTION,
    );
    if (
      finalCost &&
      values.completedAt !== draft?.completedAt &&
      values.status === 'complete'
    ) {
      await writer.updateRow('expenses', finalCost, {
        date: values.completedAt,
      });
    }
    navigation.goBack();
  }

  return useFormModel({
    schema: projectSchema,
    defaultValues: getProjectFormValues(
      draft ?? template ?? { homeId: home?.id },
    ),
    onSubmit: project ? updateProject : createProject,
  });
}
