import { v4 as createUuid } from 'uuid';
import type { Document } from '../../../shared/api/types';
import type { LocalFile } from '../../../shared/services';
import { useSession } from '../../../shared/sync';
import { useDialogs } from '../../../shared/ui';
import { DOCUMENT_TYPE_OPTIONS, DOCUMENT_TYPES } from '../domain/documentTypes';
import { createDocumentName } from '../domain/files';
import { useFileSources } from './useFileSources';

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

/** Returns a function that asks for the type, unless given, and then the file. */
export function useAddDocument(
  homeId: string,
  projectId: string | null,
): (type?: Document['type']) => void {
  const { showMenu } = useDialogs();
  const listFileSources = useFileSources();
  const queueUpload = useQueueUpload();

  function showSourceMenu(type: Document['type']): void {
    showMenu(
      DOCUMENT_TYPES[type].label,
      listFileSources(file => queueUpload(file, { homeId, projectId, type })),
    );
  }

  function showTypeMenu(): void {
    showMenu(
      'What are you adding?',
      DOCUMENT_TYPE_OPTIONS.map(option => ({
        ...option,
        onSelect: () => showSourceMenu(option.value),
      })),
    );
  }

  return type => (type ? showSourceMenu(type) : showTypeMenu());
}
