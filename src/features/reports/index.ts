export { HighPriorityNotice } from './components/HighPriorityNotice';
export { ReportTab } from './components/ReportTab';
export { ReportImporterProvider } from './hooks/importer';
export { useOpenHighPriorityFindings } from './hooks/useFindings';
export {
  MarkFixedScreen,
  RestatedFindingsScreen,
} from './screens/DismissFindingsScreens';
export { FindingDetailScreen } from './screens/FindingDetailScreen';
export { FindingFormScreen } from './screens/FindingFormScreen';
export { HighPriorityFindingsScreen } from './screens/HighPriorityFindingsScreen';
export { ImportReportScreen } from './screens/ImportReportScreen';
export { RepairRequestPreviewScreen } from './screens/RepairRequestPreviewScreen';
export { RepairRequestScreen } from './screens/RepairRequestScreen';
