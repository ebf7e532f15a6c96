import CopyCheck from 'lucide-react-native/icons/copy-check';
import type { ReactElement } from 'react';
import type { Report } from '../../../shared/api/types';
import { formatCount } from '../../../shared/format/text';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { Notice } from '../../../shared/ui';
import { useDuplicateFindings } from '../hooks/useFindings';

export function ReportNotices({ report }: { report: Report }): ReactElement {
  const navigation = useStackNavigation();
  const duplicateFindings = useDuplicateFindings(report.id);
  const { documentId, unreadablePages } = report;

  return (
    <>
      {unreadablePages.length > 0 && (
        <Notice
          tone="caution"
          title={`${formatCount(unreadablePages.length, 'page')} couldn't be read: ${unreadablePages.join(', ')}`}
          message="Look there for findings that are missing here."
          onPress={() =>
            navigation.navigate('DocumentViewer', {
              documentId,
              page: unreadablePages[0],
            })
          }
        />
      )}
      {duplicateFindings.length > 0 && (
        <Notice
          tone="primary"
          icon={CopyCheck}
          title={`Repeats ${formatCount(duplicateFindings.length, 'older finding')}`}
          message="Dismiss the copies so that nothing counts twice."
          onPress={() =>
            navigation.navigate('RestatedFindings', { reportId: report.id })
          }
        />
      )}
    </>
  );
}
