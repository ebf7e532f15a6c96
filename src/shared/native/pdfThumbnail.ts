import PdfThumbnail from 'react-native-pdf-thumbnail';

const FIRST_PAGE_INDEX = 0;

export async function createPdfThumbnail(pdfUri: string): Promise<string> {
  const { uri } = await PdfThumbnail.generate(pdfUri, FIRST_PAGE_INDEX);
  return uri;
}
