import Calendar from 'lucide-react-native/icons/calendar';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { Report } from '../../../shared/api/types';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/sync';
import { useDialogs } from '../../../shared/ui';

interface ReportActions {
  openDocument(): void;
  addFinding(): void;
  confirmReportDeletion(): void;
  showReportMenu(): void;
}

export function useReportActions(report: Report): ReportActions {
  const navigation = useStackNavigation();
  const { writer } = useSession();
  const { showMenu, confirmDeletion } = useDialogs();
  const reportId = report.id;

  const openDocument = (): void =>
    navigation.navigate('DocumentViewer', { documentId: report.documentId });
  const addFinding = (): void =>
    navigation.navigate('FindingForm', { reportId });

  function confirmReportDeletion(): void {
    confirmDeletion({
      noun: 'report',
      consequence:
        'Its findings go with it. Projects made from them stay, and so does the file in Documents.',
      onDelete: () => writer.deleteRow('reports', report),
    });
  }

  function showReportMenu(): void {
    showMenu('This report', [
      { label: 'Open the report', icon: FileText, onSelect: openDocument },
      { label: 'Add a finding', icon: Plus, onSelect: addFinding },
      {
        label: 'Mark several as fixed',
        icon: CheckCheck,
        onSelect: () => navigation.navigate('MarkFixed', { reportId }),
      },
      {
        label: 'Change inspection date',
        icon: Calendar,
        onSelect: () => navigation.navigate('ReportDate', { reportId }),
      },
      {
        label: 'Delete report',
        icon: Trash,
        tone: 'destructive',
        onSelect: confirmReportDeletion,
      },
    ]);
  }

  return { openDocument, addFinding, confirmReportDeletion, showReportMenu };
}
