export { ExpensesSection } from './components/ExpensesSection';
export { ExpenseFormScreen } from './screens/ExpenseFormScreen';
