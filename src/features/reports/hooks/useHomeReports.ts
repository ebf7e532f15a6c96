import FileSearch from 'lucide-react-native/icons/file-search';
import Plus from 'lucide-react-native/icons/plus';
import { useStore } from 'zustand';
import type { Report } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import { compareNewestFirst, formatDate } from '../../../shared/format/dates';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import { useDialogs } from '../../../shared/ui';
import type { ReportUpload } from '../services/ReportImporter';
import { useImporter } from './importer';

interface HomeReports {
  /** The one that the user chose or last imported, else the newest. */
  selectedEntry: Report | ReportUpload | undefined;
  hasMultipleReports: boolean;
  showReportList(): void;
}

export function useHomeReports(homeId: string): HomeReports {
  const navigation = useStackNavigation();
  const { showMenu } = useDialogs();
  const { documents, reports } = useRows();
  const importer = useImporter();
  const { uploads, selectedId } = useStore(importer.store);

  const entries = [...uploads, ...reports]
    .filter(entry => entry.homeId === homeId)
    .sort((left, right) =>
      compareNewestFirst(left.inspectionDate, right.inspectionDate),
    );
  const selectedEntry = findById(entries, selectedId) ?? entries[0];

  function showReportList(): void {
    showMenu('Reports', [
      ...entries.map(entry => ({
        label: `Inspected ${formatDate(entry.inspectionDate)}`,
        description:
          'files' in entry
            ? entry.name
            : findById(documents, entry.documentId)?.name,
        icon: FileSearch,
        isSelected: entry === selectedEntry,
        onSelect: () => importer.selectReport(entry.id),
      })),
      {
        label: 'Import another report',
        icon: Plus,
        tone: 'neutral',
        onSelect: () => navigation.navigate('ImportReport'),
      },
    ]);
  }

  return {
    selectedEntry,
    hasMultipleReports: entries.length > 1,
    showReportList,
  };
}
