import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentLoadingTask,
  type PDFPageProxy,
  PDFWorker,
  type RenderTask,
} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';

const THUMBNAIL_WIDTH = 240;

GlobalWorkerOptions.workerSrc = workerUrl;
// Started with the page and shared, because its script cannot load offline.
const worker = new PDFWorker();

export function loadPdf(uri: string): PDFDocumentLoadingTask {
  return getDocument({ url: uri, worker, isEvalSupported: false });
}

export function renderPage(
  page: PDFPageProxy,
  canvas: HTMLCanvasElement,
  width: number,
): RenderTask {
  const scale = width / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
  return page.render({ canvasContext, viewport });
}

export async function createPdfThumbnail(pdfUri: string): Promise<string> {
  const loadingTask = loadPdf(pdfUri);
  try {
    const pdf = await loadingTask.promise;
    const canvas = document.createElement('canvas');
    await renderPage(await pdf.getPage(1), canvas, THUMBNAIL_WIDTH).promise;
    return canvas.toDataURL('image/jpeg');
  } finally {
    await loadingTask.destroy();
  }
}
