import FileUp from 'lucide-react-native/icons/file-up';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LIMITS } from '../../../shared/api/limits';
import { FieldLayout } from '../../../shared/forms';
import type { LocalFile } from '../../../shared/services';
import { ActionCard } from '../../../shared/ui';
import { LocalFileCard } from '../../documents';
import { useReportFiles } from '../hooks/useReportFiles';
import { ScanPages } from './ScanPages';

interface ReportFilesFieldProps {
  files: LocalFile[];
  errorMessage: string | undefined;
  onChange(files: LocalFile[]): void;
}

export function ReportFilesField({
  files,
  errorMessage,
  onChange,
}: ReportFilesFieldProps): ReactElement {
  const actions = useReportFiles(files, onChange);
  const [firstFile] = files;

  if (!firstFile) {
    return (
      <FieldLayout label="Report" errorMessage={errorMessage}>
        <View className="gap-3">
          <ActionCard
            icon={FileUp}
            title="Choose a PDF"
            description="The file your inspector sent"
            onPress={actions.pickPdf.run}
          />
          {actions.canScanPage && (
            <ActionCard
              icon={ScanLine}
              tone="accent"
              title="Scan pages"
              description="Photograph a paper report"
              onPress={actions.scanPage.run}
            />
          )}
        </View>
      </FieldLayout>
    );
  }
  if (firstFile.mimeType.startsWith('image/')) {
    return (
      <FieldLayout
        label={`Pages: ${files.length} of up to ${LIMITS.scanPageCount}`}
        hint="Tap a page to retake, move or remove it."
      >
        <ScanPages pages={files} actions={actions} />
      </FieldLayout>
    );
  }
  return (
    <FieldLayout label="Report">
      <LocalFileCard
        file={firstFile}
        type="inspection"
        onRemove={() => onChange([])}
      />
    </FieldLayout>
  );
}
