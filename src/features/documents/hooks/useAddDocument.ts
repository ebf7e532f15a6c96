import type { Document } from '../../../shared/api/types';
import { useDialogs } from '../../../shared/ui';
import { DOCUMENT_TYPE_OPTIONS, DOCUMENT_TYPES } from '../domain/documentTypes';
import { useFileSources } from './useFileSources';
import { useQueueUpload } from './useQueueUpload';

/** Returns a function that asks for the type, unless given, and then the file. */
export function useAddDocument(
  homeId: string,
  projectId: string | null,
): (type?: Document['type']) => void {
  const { showMenu, showToast } = useDialogs();
  const listFileSources = useFileSources();
  const queueUpload = useQueueUpload();

  function showSourceMenu(type: Document['type']): void {
    showMenu(
      DOCUMENT_TYPES[type].label,
      listFileSources(async file => {
        await queueUpload(file, { homeId, projectId, type });
        showToast('Added to Documents.');
      }),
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
