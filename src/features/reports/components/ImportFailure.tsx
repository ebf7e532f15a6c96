import type { ReactElement } from 'react';
import { getCodeMessage } from '../../../shared/api/errors';
import type { Report } from '../../../shared/api/types';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/sync';
import { Button, ErrorState, useAction, useDialogs } from '../../../shared/ui';
import { isPdf } from '../../documents';
import { useImporter } from '../hooks/importer';
import { useReportActions } from '../hooks/useReportActions';
import type { ReportUpload } from '../services/ReportImporter';

export function UploadFailure({
  upload,
  message,
}: {
  upload: ReportUpload;
  message: string;
}): ReactElement {
  const navigation = useStackNavigation();
  const importer = useImporter();
  const { confirmDeletion } = useDialogs();

  function confirmImportDeletion(): void {
    confirmDeletion({
      noun: 'import',
      consequence:
        'To try again, you will have to choose the file or scan the pages once more.',
      onDelete: () => importer.removeUpload(upload.id),
    });
  }

  function chooseAnotherFile(): void {
    void importer.removeUpload(upload.id);
    navigation.navigate('ImportReport');
  }

  return (
    <ErrorState
      title="Import failed"
      message={message}
      onRetry={() => importer.runUpload(upload)}
    >
      {upload.files.some(isPdf) && (
        <Button
          label="Choose another file"
          variant="link"
          onPress={chooseAnotherFile}
        />
      )}
      <Button
        label="Delete import"
        variant="link"
        onPress={confirmImportDeletion}
      />
    </ErrorState>
  );
}

export function ParseFailure({ report }: { report: Report }): ReactElement {
  const { api, rowCache } = useSession();
  const { confirmReportDeletion } = useReportActions(report);
  const retry = useAction(async () => {
    const response = await api.post<Report>(`/reports/${report.id}/retry`);
    await rowCache.storeRow('reports', response.data);
  });

  return (
    <ErrorState
      title="Import failed"
      message={getCodeMessage(report.errorCode)}
      onRetry={retry.run}
      isRetrying={retry.isRunning}
    >
      <Button
        label="Delete report"
        variant="link"
        onPress={confirmReportDeletion}
      />
    </ErrorState>
  );
}
