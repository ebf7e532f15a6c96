import { type ReactElement, useState } from 'react';
import type { Project } from '../../../shared/api/types';
import { findById, isMissing } from '../../../shared/collections';
import { formatMoney } from '../../../shared/format/money';
import {
  DateField,
  DeleteButton,
  FormScreen,
  MoneyField,
  RejectionNotice,
  TextField,
} from '../../../shared/forms';
import { DeletedState } from '../../../shared/layout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRows, useSession } from '../../../shared/sync';
import { Text } from '../../../shared/ui';
import { ReceiptField } from '../components/ReceiptField';
import { useExpenseForm } from '../hooks/useExpenseForm';

interface ExpenseFormProps {
  project: Project;
  expenseId: string | undefined;
}

function ExpenseForm({ project, expenseId }: ExpenseFormProps): ReactElement {
  const { writer } = useSession();
  const { expenses, projects } = useRows();
  const expense = findById(expenses, expenseId);
  const form = useExpenseForm(project, expense);

  return (
    <FormScreen
      form={form}
      isRowDeleted={
        isMissing(projects, project.id) || isMissing(expenses, expenseId)
      }
    >
      <Text tone="neutral" numberOfLines={2}>
        For {project.title}
      </Text>
      <RejectionNotice resource="expenses" rowId={expenseId} />
      <MoneyField
        form={form}
        name="amount"
        label="Amount"
        autoFocus={!expense}
        nextName="vendor"
      />
      <DateField form={form} name="date" label="Date" />
      <TextField
        form={form}
        name="vendor"
        label="Vendor"
        placeholder="Who you paid"
        autoCapitalize="words"
        nextName="description"
      />
      <TextField
        form={form}
        name="description"
        label="Description"
        placeholder="What it was for"
      />
      <ReceiptField form={form} homeId={project.homeId} />
      {expense && (
        <DeleteButton
          form={form}
          noun="expense"
          consequence={`${formatMoney(expense.amount)} comes off this project's spend. A receipt stays in Documents.`}
          onDelete={() => writer.deleteRow('expenses', expense)}
        />
      )}
    </FormScreen>
  );
}

export function ExpenseFormScreen({
  route,
}: ScreenProps<'ExpenseForm'>): ReactElement {
  const { projects } = useRows();
  // Read once, so that the form keeps its text if the project is deleted.
  const [project] = useState(() => findById(projects, route.params.projectId));
  return project ? (
    <ExpenseForm project={project} expenseId={route.params.expenseId} />
  ) : (
    <DeletedState noun="project" />
  );
}
