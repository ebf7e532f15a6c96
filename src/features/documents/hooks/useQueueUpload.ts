import { v4 as createUuid } from 'uuid';
import type { Document } from '../../../shared/api/types';
import type { LocalFile } from '../../../shared/services';
import { useSession } from '../../../shared/sync';
import { createDocumentName } from '../domain/files';

type Destination = Pick<Document, 'homeId' | 'projectId' | 'type'>;

/** Returns a function that queues an upload. */
export function useQueueUpload(): (
  file: LocalFile,
  destination: Destination,
) => Promise<Document> {
  const { fileCache, writer } = useSession();

  return async (file, destination) => {
    const id = createUuid();
    const { mimeType, sizeBytes } = file;
    await fileCache.storeOriginal({ id, mimeType }, file.uri);
    return writer.createRow(
      'documents',
      { ...destination, id, name: createDocumentName(file, destination.type) },
      {
        localFields: {
          mimeType,
          sizeBytes,
          pageCount: null,
          uploadedAt: new Date().toISOString(),
        },
      },
    );
  };
}
