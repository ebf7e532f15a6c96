import { AppError } from '../../../shared/api/errors';
import { LIMITS } from '../../../shared/api/limits';
import type { DocumentType } from '../../../shared/api/types';
import { formatDate, getToday } from '../../../shared/format/dates';
import type { LocalFile } from '../../../shared/services';
import { DOCUMENT_TYPES } from './documentTypes';

export function isPdf(file: { mimeType: string }): boolean {
  return file.mimeType === 'application/pdf';
}

/** Throws for a file that the server would refuse only after a long upload. */
export function validateFileSize(file: LocalFile): void {
  if (file.sizeBytes === 0) {
    throw new AppError('file_empty');
  }
  if (
    file.mimeType.startsWith('image/') &&
    file.sizeBytes > LIMITS.imageBytes
  ) {
    throw new AppError('image_too_large');
  }
  if (file.sizeBytes > LIMITS.pdfBytes) {
    throw new AppError('pdf_too_large');
  }
}

/** Names that a camera or a picker generates, such as `IMG_0412` or a UUID. */
const GENERATED_NAME =
  /^(?:(?:img|pxl|dsc|image)?[\d_-]*|.*[\da-f]{8}-[\da-f]{4}-.*)$/i;

export function createDocumentName(
  file: LocalFile,
  type: DocumentType,
): string {
  const name = file.name
    .replace(/\.(?:pdf|jpe?g|png|hei[cf]|webp)$/i, '')
    .trim();
  return GENERATED_NAME.test(name)
    ? `${DOCUMENT_TYPES[type].label}, ${formatDate(getToday())}`
    : [...name].slice(0, LIMITS.shortTextLength).join('');
}
