import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../api/queryKeys';
import type { Document } from '../../api/types';
import type { FileCache } from './FileCache';

/**
 * Removes a document's files from the phone when it leaves the server's list,
 * whichever device deleted it or its home. Returns `unsubscribe`.
 */
export function removeDeletedDocumentFiles(
  queryClient: QueryClient,
  fileCache: FileCache,
): () => void {
  const queryKey = queryKeys.list('documents');
  let previousDocuments = queryClient.getQueryData<Document[]>(queryKey) ?? [];

  return queryClient.getQueryCache().subscribe(() => {
    const documents = queryClient.getQueryData<Document[]>(queryKey);
    if (!documents || documents === previousDocuments) {
      return;
    }
    const remainingIds = new Set(documents.map(document => document.id));
    const deletedDocuments = previousDocuments.filter(
      document => !remainingIds.has(document.id),
    );
    previousDocuments = documents;
    void Promise.allSettled(
      deletedDocuments.map(document =>
        fileCache.removeDocumentFiles(document.id),
      ),
    );
  });
}
