import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import type { Report } from '../../../shared/api/types';
import { NeedsConnection, RefreshableContent } from '../../../shared/layout';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useIsOnline } from '../../../shared/sync';
import { Button, EmptyState } from '../../../shared/ui';
import { useHomeReports } from '../hooks/useHomeReports';
import type { ReportUpload } from '../services/ReportImporter';
import { ParseFailure, UploadFailure } from './ImportFailure';
import { ParseProgress, UploadProgress } from './ImportProgress';
import { ReportFindings } from './ReportFindings';

function NoReports(): ReactElement {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={FileSearch}
      title="Know what to fix first"
      message="Add your inspection report and see every finding in plain words, most urgent first."
    >
      <Button
        label="Import a report"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('ImportReport')}
        className="mb-2"
      />
      {!isOnline && <NeedsConnection />}
    </EmptyState>
  );
}

function UnfinishedImport({
  entry,
}: {
  entry: Report | ReportUpload;
}): ReactElement {
  if ('files' in entry) {
    return entry.errorMessage === null ? (
      <UploadProgress upload={entry} />
    ) : (
      <UploadFailure upload={entry} message={entry.errorMessage} />
    );
  }
  return entry.state === 'failed' ? (
    <ParseFailure report={entry} />
  ) : (
    <ParseProgress report={entry} />
  );
}

export function ReportTab({ homeId }: { homeId: string }): ReactElement {
  const { selectedEntry, hasMultipleReports, showReportList } =
    useHomeReports(homeId);

  if (
    selectedEntry &&
    'state' in selectedEntry &&
    selectedEntry.state === 'ready'
  ) {
    return <ReportFindings key={selectedEntry.id} report={selectedEntry} />;
  }
  return (
    <RefreshableContent>
      {selectedEntry ? (
        <UnfinishedImport key={selectedEntry.id} entry={selectedEntry} />
      ) : (
        <NoReports />
      )}
      {hasMultipleReports && (
        <Button
          label="Show all reports"
          variant="secondary"
          onPress={showReportList}
        />
      )}
    </RefreshableContent>
  );
}
