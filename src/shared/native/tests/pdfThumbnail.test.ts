import PdfThumbnail from 'react-native-pdf-thumbnail';
import { createPdfThumbnail } from '../pdfThumbnail';

const generate = jest.spyOn(PdfThumbnail, 'generate');

test('returns an image of the first page', async () => {
  generate.mockImplementation(async (_uri, pageIndex) => ({
    uri: `file:///cache/thumbnail-${pageIndex}.jpg`,
    width: 612,
    height: 792,
  }));

  expect(await createPdfThumbnail('file:///a.pdf')).toBe(
    'file:///cache/thumbnail-0.jpg',
  );
});

test('rejects when the PDF cannot be opened', async () => {
  generate.mockRejectedValue(new Error('File file:///a.pdf not found'));

  await expect(createPdfThumbnail('file:///a.pdf')).rejects.toThrow(
    'not found',
  );
});
