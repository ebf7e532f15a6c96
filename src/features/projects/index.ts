export { BudgetCard } from './components/BudgetCard';
export { HistorySection } from './components/HistorySection';
export { ProjectHeading } from './components/ProjectHeading';
export { getTotalInvested } from './domain/budget';
export {
  comparePriority,
  isHighPriority,
  PRIORITIES,
  PRIORITY_OPTIONS,
} from './domain/priority';
export { STATUS_OPTIONS, STATUSES } from './domain/status';
export { useProjectMenu } from './hooks/useProjectMenu';
export { LedgerScreen } from './screens/LedgerScreen';
export { ProjectFormScreen } from './screens/ProjectFormScreen';
