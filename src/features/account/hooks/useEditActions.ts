import { findById } from '../../../shared/collections';
import { formatCount } from '../../../shared/format/text';
import {
  type StackNavigation,
  useStackNavigation,
} from '../../../shared/navigation/routes';
import {
  type AccountRows,
  type Edit,
  listDependentEdits,
  useEdits,
  useRows,
  useSession,
} from '../../../shared/sync';
import { useAction, useDialogs } from '../../../shared/ui';

/** Returns undefined when the row has no form, or no longer exists. */
function findFormOpener(
  { resource, rowId }: Edit,
  rows: AccountRows,
  { navigate }: StackNavigation,
): (() => void) | undefined {
  switch (resource) {
    case 'homes':
      return (
        findById(rows.homes, rowId) &&
        (() => navigate('HomeForm', { homeId: rowId }))
      );
    case 'projects':
      return (
        findById(rows.projects, rowId) &&
        (() => navigate('ProjectForm', { projectId: rowId }))
      );
    case 'documents':
      return (
        findById(rows.documents, rowId) &&
        (() => navigate('DocumentForm', { documentId: rowId }))
      );
    case 'reports':
      return (
        findById(rows.reports, rowId) &&
        (() => navigate('ReportDate', { reportId: rowId }))
      );
    case 'expenses': {
      const expense = findById(rows.expenses, rowId);
      return (
        expense &&
        (() =>
          navigate('ExpenseForm', {
            projectId: expense.projectId,
            expenseId: rowId,
          }))
      );
    }
    case 'findings': {
      const finding = findById(rows.findings, rowId);
      return (
        finding &&
        (() =>
          navigate('FindingForm', {
            reportId: finding.reportId,
            findingId: rowId,
          }))
      );
    }
    default:
      return undefined;
  }
}

interface EditActions {
  applyAgain(): void;
  confirmDiscard(): void;
}

export function useEditActions(edit: Edit): EditActions {
  const { writer } = useSession();
  const { showConfirmation } = useDialogs();
  const openForm = findFormOpener(edit, useRows(), useStackNavigation());
  const resend = useAction(() => writer.resendEdit(edit));
  const dependentCount = listDependentEdits(useEdits(), edit).length;

  return {
    applyAgain: openForm && edit.action !== 'delete' ? openForm : resend.run,
    confirmDiscard: () =>
      showConfirmation({
        title: 'Discard this change?',
        message:
          dependentCount > 0
            ? `This also discards ${formatCount(dependentCount, 'later change')} that can't be saved without it.`
            : 'What you entered will be lost.',
        confirmLabel: 'Discard change',
        isDestructive: true,
        onConfirm: () => writer.discardEdit(edit),
      }),
  };
}
