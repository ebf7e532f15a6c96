import { useQuery } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { queryKeys } from '../../../shared/api/queryKeys';
import { getToday } from '../../../shared/format/dates';
import { StackScreen } from '../../../shared/layout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/services';
import { useSession } from '../../../shared/sync';
import { Button, useAction } from '../../../shared/ui';
import { DownloadBoundary, PdfViewer } from '../../documents';

export function RepairRequestPreviewScreen({
  route,
}: ScreenProps<'RepairRequestPreview'>): ReactElement {
  const { reportId, ...body } = route.params;
  const services = useServices();
  const { fileCache, sender } = useSession();
  const name = `Repair-request-${getToday()}.pdf`;

  const download = useQuery({
    // Each visit generates the file again, because a finding may have changed.
    queryKey: queryKeys.file(route.key),
    async queryFn() {
      await sender.flushEdits();
      return fileCache.downloadExport(
        { url: `/reports/${reportId}/repair-request`, body },
        name,
      );
    },
  });
  const uri = download.data;
  const share = useAction(
    async () =>
      uri && services.shareFile({ uri, name, mimeType: 'application/pdf' }),
  );

  return (
    <StackScreen
      footer={
        <Button
          label="Send"
          icon={Share}
          isDisabled={uri === undefined}
          onPress={share.run}
        />
      }
    >
      <DownloadBoundary download={download}>
        {pdfUri => <PdfViewer uri={pdfUri} />}
      </DownloadBoundary>
    </StackScreen>
  );
}
