import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Document } from '../../../shared/api/types';
import { formatShortDate } from '../../../shared/format/dates';
import { joinDetails } from '../../../shared/format/text';
import { SyncBadge } from '../../../shared/layout';
import { useStackNavigation } from '../../../shared/navigation/routes';
import {
  IconButton,
  ListRow,
  type RowPosition,
  Text,
} from '../../../shared/ui';
import { DOCUMENT_TYPES } from '../domain/documentTypes';
import { DocumentThumbnail } from './Thumbnail';

interface DocumentRowProps extends RowPosition {
  document: Document;
  projectTitle: string | undefined;
  onShowMenu(document: Document): void;
}

export function DocumentRow({
  document,
  projectTitle,
  onShowMenu,
  ...position
}: DocumentRowProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <ListRow
      {...position}
      onPress={() =>
        navigation.navigate('DocumentViewer', { documentId: document.id })
      }
      trailing={
        <IconButton
          label={`Options for ${document.name}`}
          icon={Ellipsis}
          tone="neutral"
          onPress={() => onShowMenu(document)}
          className="-mr-2"
        />
      }
    >
      <DocumentThumbnail document={document} />
      <View className="flex-1">
        <Text variant="cardTitle" numberOfLines={2}>
          {document.name}
        </Text>
        <Text variant="detail" tone="neutral">
          {joinDetails(
            DOCUMENT_TYPES[document.type].label,
            formatShortDate(document.uploadedAt),
          )}
        </Text>
        {projectTitle !== undefined && (
          <Text variant="detail" tone="neutral" numberOfLines={1}>
            {projectTitle}
          </Text>
        )}
        <SyncBadge resource="documents" rowId={document.id} />
      </View>
    </ListRow>
  );
}
