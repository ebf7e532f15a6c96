import { useQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Finding } from '../../../shared/api/types';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/sync';
import { Card, CardSkeleton, Icon, Section, Text } from '../../../shared/ui';

interface EvidenceProps {
  finding: Finding;
  documentId: string;
}

function getAspectRatio(uri: string): Promise<number> {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve(width / height), reject);
  });
}

/** Without its image, the card still has the quote and the link to the page. */
function EvidenceImage({
  finding,
  documentId,
}: EvidenceProps): ReactElement | null {
  const { fileCache } = useSession();
  const { data: image, isPending } = useQuery({
    queryKey: queryKeys.file(finding.id),
    async queryFn() {
      const uri = await fileCache.getCachedUri(
        documentId,
        `evidence-${finding.id}.jpg`,
        `/findings/${finding.id}/evidence-image`,
      );
      return { uri, aspectRatio: await getAspectRatio(uri) };
    },
  });

  if (!image) {
    return isPending ? <CardSkeleton blockHeight={40} /> : null;
  }
  return (
    <View
      className="w-full overflow-hidden rounded-xl border border-border"
      style={{ aspectRatio: image.aspectRatio }}
    >
      <Image
        accessibilityLabel="The quote, highlighted on the report's page"
        source={{ uri: image.uri }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function EvidenceSection({
  finding,
  documentId,
}: EvidenceProps): ReactElement {
  const navigation = useStackNavigation();
  const page = finding.evidencePage ?? 1;
  return (
    <Section title="From your report">
      <Card
        onPress={() =>
          navigation.navigate('DocumentViewer', { documentId, page })
        }
        className="gap-3"
      >
        <View className="border-l-[3px] border-primary pl-3">
          <Text variant="detail">“{finding.evidenceQuote}”</Text>
        </View>
        {finding.hasEvidenceImage && (
          <EvidenceImage finding={finding} documentId={documentId} />
        )}
        <View className="flex-row items-center gap-2">
          <Icon icon={FileText} tone="primary" size={16} />
          <Text variant="label" tone="primary" className="flex-1">
            Open page {page}
          </Text>
          <Icon icon={ChevronRight} tone="primary" size={18} />
        </View>
      </Card>
    </Section>
  );
}
