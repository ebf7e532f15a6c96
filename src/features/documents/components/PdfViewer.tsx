import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ScrollContent } from '../../../shared/layout';
import { useServices } from '../../../shared/services';
import { Badge, EmptyState } from '../../../shared/ui';

interface PdfViewerProps {
  uri: string;
  initialPage?: number;
}

export function PdfViewer({
  uri,
  initialPage = 1,
}: PdfViewerProps): ReactElement {
  const { PdfView } = useServices().components;
  const [pageLabel, setPageLabel] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ScrollContent>
        <EmptyState
          icon={FileX}
          tone="destructive"
          title="This PDF can't be shown"
          message="Share it to open it in another app."
        />
      </ScrollContent>
    );
  }
  return (
    <View className="flex-1 bg-muted">
      <PdfView
        uri={uri}
        initialPage={initialPage}
        onPageChange={(page, pageCount) =>
          setPageLabel(`Page ${page} of ${pageCount}`)
        }
        onError={() => setHasFailed(true)}
      />
      {pageLabel !== null && (
        <View className="absolute bottom-3 self-center rounded-full border border-border">
          <Badge label={pageLabel} tone="foreground" />
        </View>
      )}
    </View>
  );
}
