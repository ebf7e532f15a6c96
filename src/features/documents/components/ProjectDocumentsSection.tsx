import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { SyncBadge } from '../../../shared/layout';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import { Section, Text } from '../../../shared/ui';
import { DocumentThumbnail } from './Thumbnail';

export function ProjectDocumentsSection({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const navigation = useStackNavigation();
  const documents = useRows().documents.filter(
    document => document.projectId === projectId,
  );

  return (
    <Section title="Documents">
      {documents.length === 0 && (
        <Text variant="detail" tone="neutral">
          Attach quotes, receipts, permits and photos.
        </Text>
      )}
      <View className="-mx-1.5 flex-row flex-wrap gap-y-3">
        {documents.map(document => (
          <Pressable
            key={document.id}
            role="button"
            onPress={() =>
              navigation.navigate('DocumentViewer', { documentId: document.id })
            }
            className="w-1/3 gap-1.5 px-1.5 active:opacity-70"
          >
            <DocumentThumbnail
              document={document}
              className="aspect-square w-full"
            />
            <Text variant="caption" numberOfLines={2}>
              {document.name}
            </Text>
            <SyncBadge resource="documents" rowId={document.id} />
          </Pressable>
        ))}
      </View>
    </Section>
  );
}
