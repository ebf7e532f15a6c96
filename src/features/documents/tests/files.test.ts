import { createPdfFile, createPhotoFile } from '../../../../test/factories';
import { BYTES_PER_MEGABYTE } from '../../../shared/format/text';
import { createDocumentName, validateFileSize } from '../domain/files';

test.each([
  ['file_empty', createPdfFile({ sizeBytes: 0 })],
  ['pdf_too_large', createPdfFile({ sizeBytes: 40 * BYTES_PER_MEGABYTE + 1 })],
  [
    'image_too_large',
    createPhotoFile({ sizeBytes: 20 * BYTES_PER_MEGABYTE + 1 }),
  ],
])('validateFileSize throws %s', (code, file) => {
  expect(() => validateFileSize(file)).toThrow(`code=${code}`);
});

test('a PDF of exactly 40 MB is accepted', () => {
  const file = createPdfFile({ sizeBytes: 40 * BYTES_PER_MEGABYTE });

  expect(() => validateFileSize(file)).not.toThrow();
});

test.each([
  ['Roof quote.PDF', 'Roof quote'],
  ['Quote v1.2', 'Quote v1.2'],
  ['IMG_0412.HEIC', 'Receipt, Mar 15, 2027'],
  ['3f2a9c1e-7b4d-4e0a-9c55-0d1e2f3a4b5c.jpg', 'Receipt, Mar 15, 2027'],
])('the file %p is named %p', (name, expected) => {
  expect(createDocumentName(createPdfFile({ name }), 'receipt')).toBe(expected);
});

test('a long name is truncated between characters', () => {
  const file = createPdfFile({ name: '🏠'.repeat(201) });

  expect(createDocumentName(file, 'photo')).toBe('🏠'.repeat(200));
});
