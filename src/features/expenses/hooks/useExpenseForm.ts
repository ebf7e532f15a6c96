import type { Expense, Project } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import { getToday } from '../../../shared/format/dates';
import {
  type FormModel,
  useFormModel,
  useRowDraft,
} from '../../../shared/forms';
import { useStackNavigation } from '../../../shared/navigation/routes';
import type { LocalFile } from '../../../shared/services';
import { useRows, useSession } from '../../../shared/sync';
import { useDialogs } from '../../../shared/ui';
import { useQueueUpload } from '../../documents';
import {
  type ExpenseFormValues,
  expenseSchema,
  getExpenseFormValues,
  parseExpenseForm,
} from '../domain/expenseForm';

export function useExpenseForm(
  project: Project,
  expense: Expense | undefined,
): FormModel<ExpenseFormValues> {
  const navigation = useStackNavigation();
  const { writer } = useSession();
  const { documents } = useRows();
  const { showToast } = useDialogs();
  const { draft, saveChanges } = useRowDraft('expenses', expense);
  const queueUpload = useQueueUpload();

  // A receipt is linked by a later edit, so that a refused or deleted file
  // never causes the expense to be rejected.
  async function saveExpense(values: ExpenseFormValues): Promise<Expense> {
    const { documentId: chosenId, ...fields } = parseExpenseForm(values);
    const documentId = findById(documents, chosenId)?.id ?? null;
    if (expense) {
      await saveChanges(fields);
      await saveChanges({ documentId });
      return expense;
    }
    const newExpense = await writer.createRow('expenses', {
      ...fields,
      projectId: project.id,
      documentId: null,
    });
    await writer.updateRow('expenses', newExpense, { documentId });
    return newExpense;
  }

  async function attachReceipt(
    savedExpense: Expense,
    file: LocalFile,
  ): Promise<void> {
    try {
      const receipt = await queueUpload(file, {
        homeId: project.homeId,
        projectId: project.id,
        type: 'receipt',
      });
      await writer.updateRow('expenses', savedExpense, {
        documentId: receipt.id,
      });
    } catch {
      showToast(
        "The expense is saved, but its receipt isn't. Attach it again.",
      );
    }
  }

  return useFormModel({
    schema: expenseSchema,
    defaultValues: getExpenseFormValues(
      draft ?? { date: project.completedAt ?? getToday() },
    ),
    async onSubmit(values) {
      const savedExpense = await saveExpense(values);
      if (values.receiptFile) {
        await attachReceipt(savedExpense, values.receiptFile);
      }
      navigation.goBack();
    },
  });
}
