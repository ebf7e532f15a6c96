import FileSearch from 'lucide-react-native/icons/file-search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { formatCount } from '../../../shared/format/text';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import { Notice } from '../../../shared/ui';
import { formatTotalCost } from '../domain/findings';
import { useOpenHighPriorityFindings } from '../hooks/useFindings';
import { useHomeReports } from '../hooks/useHomeReports';

export function HighPriorityNotice({
  homeId,
}: {
  homeId: string;
}): ReactElement {
  const navigation = useStackNavigation();
  const findings = useOpenHighPriorityFindings(homeId);
  const { selectedEntry } = useHomeReports(homeId);
  const hasReadyReport = useRows().reports.some(
    report => report.homeId === homeId && report.state === 'ready',
  );
  const openReportTab = (): void =>
    navigation.navigate('Tabs', {
      screen: 'Home',
      params: { section: 'report' },
    });

  if (!hasReadyReport) {
    return (
      <Notice
        tone="primary"
        icon={FileSearch}
        title="No findings yet"
        message={
          selectedEntry
            ? "Your report's import hasn't finished."
            : 'Import your inspection report to see what to fix first.'
        }
        onPress={openReportTab}
      />
    );
  }
  if (findings.length === 0) {
    return (
      <Notice
        tone="success"
        icon={ShieldCheck}
        title="No high-priority findings open"
        onPress={openReportTab}
      />
    );
  }
  return (
    <Notice
      tone="destructive"
      icon={TriangleAlert}
      title={`${formatCount(findings.length, 'high-priority finding')} open`}
      message={`About ${formatTotalCost(findings)} to fix`}
      onPress={() => navigation.navigate('HighPriorityFindings', { homeId })}
    />
  );
}
