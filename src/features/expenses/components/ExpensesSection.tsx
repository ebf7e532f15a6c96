import Paperclip from 'lucide-react-native/icons/paperclip';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Expense } from '../../../shared/api/types';
import {
  compareNewestFirst,
  formatShortDate,
} from '../../../shared/format/dates';
import { formatMoney } from '../../../shared/format/money';
import { joinDetails } from '../../../shared/format/text';
import { SyncBadge } from '../../../shared/layout';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import {
  getRowPosition,
  Icon,
  IconTile,
  ListRow,
  type RowPosition,
  Section,
  SplitRow,
  Text,
} from '../../../shared/ui';

function ExpenseRow({
  expense,
  ...position
}: RowPosition & { expense: Expense }): ReactElement {
  const navigation = useStackNavigation();
  const { description, vendor } = expense;
  return (
    <ListRow
      {...position}
      onPress={() =>
        navigation.navigate('ExpenseForm', {
          projectId: expense.projectId,
          expenseId: expense.id,
        })
      }
    >
      <IconTile icon={Receipt} />
      <View className="flex-1">
        <SplitRow>
          <Text variant="label" className="min-w-[50%] flex-1">
            {description ?? vendor ?? 'Expense'}
          </Text>
          <Text variant="cardTitle" isAmount>
            {formatMoney(expense.amount)}
          </Text>
        </SplitRow>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" tone="neutral" className="flex-1">
            {joinDetails(description && vendor, formatShortDate(expense.date))}
          </Text>
          {expense.documentId !== null && (
            <View accessible role="img" aria-label="Has a receipt">
              <Icon icon={Paperclip} size={14} />
            </View>
          )}
        </View>
        <SyncBadge resource="expenses" rowId={expense.id} />
      </View>
    </ListRow>
  );
}

export function ExpensesSection({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const expenses = useRows()
    .expenses.filter(expense => expense.projectId === projectId)
    .sort((left, right) => compareNewestFirst(left.date, right.date));

  return (
    <Section title="Expenses">
      {expenses.length === 0 && (
        <Text variant="detail" tone="neutral">
          Nothing spent yet. Add each payment as you make it.
        </Text>
      )}
      {expenses.map((expense, index) => (
        <ExpenseRow
          key={expense.id}
          expense={expense}
          {...getRowPosition(index, expenses.length)}
        />
      ))}
    </Section>
  );
}
