import { useQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Document, DocumentType } from '../../../shared/api/types';
import { formatFileSize } from '../../../shared/format/text';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { type LocalFile, useServices } from '../../../shared/services';
import { IconButton, ListRow, Text } from '../../../shared/ui';
import { createDocumentName, isPdf } from '../domain/files';
import { DocumentThumbnail, Thumbnail } from './Thumbnail';

interface Removable {
  onRemove(): void;
}

interface FileCardProps extends Removable {
  name: string;
  sizeBytes: number;
  thumbnail: ReactNode;
  onPress?(): void;
}

function FileCard({
  name,
  sizeBytes,
  thumbnail,
  onPress,
  onRemove,
}: FileCardProps): ReactElement {
  return (
    <ListRow
      isFirst
      isLast
      disabled={!onPress}
      onPress={onPress}
      trailing={
        <IconButton
          label="Remove file"
          icon={X}
          tone="neutral"
          onPress={onRemove}
          className="-mr-2"
        />
      }
    >
      {thumbnail}
      <View className="flex-1">
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail" tone="neutral">
          {formatFileSize(sizeBytes)}
        </Text>
      </View>
    </ListRow>
  );
}

export function LocalFileCard({
  file,
  type,
  onRemove,
}: Removable & { file: LocalFile; type: DocumentType }): ReactElement {
  const services = useServices();
  const { data: uri } = useQuery({
    queryKey: queryKeys.file(file.uri),
    queryFn: () =>
      isPdf(file) ? services.createPdfThumbnail(file.uri) : file.uri,
  });
  return (
    <FileCard
      name={createDocumentName(file, type)}
      sizeBytes={file.sizeBytes}
      thumbnail={<Thumbnail uri={uri} type={type} />}
      onRemove={onRemove}
    />
  );
}

export function DocumentCard({
  document,
  onRemove,
}: Removable & { document: Document }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <FileCard
      name={document.name}
      sizeBytes={document.sizeBytes}
      thumbnail={<DocumentThumbnail document={document} />}
      onPress={() =>
        navigation.navigate('DocumentViewer', { documentId: document.id })
      }
      onRemove={onRemove}
    />
  );
}
