import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { DocumentType } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import { compareNewestFirst } from '../../../shared/format/dates';
import { formatCount } from '../../../shared/format/text';
import { RefreshableContent, RefreshableList } from '../../../shared/layout';
import { useRows } from '../../../shared/sync';
import {
  ALL_OPTION,
  Button,
  EmptyState,
  FilterChips,
  getRowPosition,
  SplitRow,
  Text,
} from '../../../shared/ui';
import { DOCUMENT_TYPE_OPTIONS } from '../domain/documentTypes';
import { useAddDocument } from '../hooks/useAddDocument';
import { useDocumentMenu } from '../hooks/useDocumentMenu';
import { DocumentRow } from './DocumentRow';

const FILTER_OPTIONS = [ALL_OPTION, ...DOCUMENT_TYPE_OPTIONS];

export function DocumentsTab({ homeId }: { homeId: string }): ReactElement {
  const { documents, projects } = useRows();
  const [filter, setFilter] = useState<DocumentType | 'all'>('all');
  const showDocumentMenu = useDocumentMenu();
  const addDocument = useAddDocument(homeId, null);
  const addMatchingDocument = (): void =>
    addDocument(filter === 'all' ? undefined : filter);

  const matchingDocuments = useMemo(
    () =>
      documents
        .filter(
          document =>
            document.homeId === homeId &&
            (filter === 'all' || document.type === filter),
        )
        .sort((left, right) =>
          compareNewestFirst(left.uploadedAt, right.uploadedAt),
        ),
    [documents, filter, homeId],
  );

  const emptyState = (
    <EmptyState
      icon={FolderOpen}
      title={filter === 'all' ? 'No documents yet' : 'None of this type'}
      message="Keep quotes, receipts, warranties, permits and photos where you can find them."
    >
      <Button label="Add a document" onPress={addMatchingDocument} />
    </EmptyState>
  );
  if (filter === 'all' && matchingDocuments.length === 0) {
    return <RefreshableContent>{emptyState}</RefreshableContent>;
  }

  const header = (
    <View className="-mt-1">
      <FilterChips
        label="Document type"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      {matchingDocuments.length > 0 && (
        <SplitRow>
          <Text variant="section" tone="neutral">
            {formatCount(matchingDocuments.length, 'document')}
          </Text>
          <Button
            label="Add a document"
            variant="link"
            icon={Plus}
            onPress={addMatchingDocument}
          />
        </SplitRow>
      )}
    </View>
  );
  return (
    <RefreshableList
      data={matchingDocuments}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <DocumentRow
          document={item}
          projectTitle={findById(projects, item.projectId)?.title}
          onShowMenu={showDocumentMenu}
          {...getRowPosition(index, matchingDocuments.length)}
        />
      )}
    />
  );
}
