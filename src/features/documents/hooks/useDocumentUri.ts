import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Document } from '../../../shared/api/types';
import { useServices } from '../../../shared/services';
import { useIsOnline, useSession } from '../../../shared/sync';
import { isPdf } from '../domain/files';

/** HEIC is absent: older Android versions cannot decode it. */
const DISPLAYABLE_IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/**
 * Resolves to a file on the phone: an image or, for a full-size PDF, the PDF.
 * It is downloaded only if the phone does not have it yet.
 */
export function useDocumentUri(
  document: Document,
  size: 'thumbnail' | 'full',
): UseQueryResult<string> {
  const services = useServices();
  const { fileCache } = useSession();
  const isOnline = useIsOnline();

  function getPreviewUri(): Promise<string> {
    return fileCache.getCachedUri(
      document.id,
      `${size}.jpg`,
      `/documents/${document.id}/preview?size=${size}`,
    );
  }

  async function getPdfUri(): Promise<string> {
    if (size === 'full') {
      return fileCache.getOriginalUri(document);
    }
    const originalUri = await fileCache.findOriginalUri(document);
    return originalUri
      ? services.createPdfThumbnail(originalUri)
      : getPreviewUri();
  }

  async function getImageUri(): Promise<string> {
    const originalUri = await fileCache.findOriginalUri(document);
    return originalUri && DISPLAYABLE_IMAGE_TYPES.includes(document.mimeType)
      ? originalUri
      : getPreviewUri();
  }

  return useQuery({
    // `uploadedAt` changes when a pending upload reaches the server.
    queryKey: queryKeys.file(document.id, document.uploadedAt, size),
    queryFn: isPdf(document) ? getPdfUri : getImageUri,
    retry: isOnline ? 1 : false,
  });
}
