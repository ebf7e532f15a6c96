import { type PDFPageProxy, RenderingCancelledException } from 'pdfjs-dist';
import { type ReactElement, useCallback } from 'react';
import { renderPage } from '../services/pdf';

function ignoreCancellation(error: unknown): void {
  if (!(error instanceof RenderingCancelledException)) {
    throw error;
  }
}

/** Renders on first sight, so that a 500-page report opens at once. */
export function PdfPage({ page }: { page: PDFPageProxy }): ReactElement {
  const { width, height } = page.getViewport({ scale: 1 });

  const observeCanvas = useCallback(
    (canvas: HTMLCanvasElement) => {
      const observer = new IntersectionObserver(entries => {
        if (entries.some(entry => entry.isIntersecting)) {
          observer.disconnect();
          const renderTask = renderPage(page, canvas, canvas.clientWidth * 2);
          renderTask.promise.catch(ignoreCancellation);
        }
      });
      observer.observe(canvas);
      return () => observer.disconnect();
    },
    [page],
  );

  return (
    <canvas
      ref={observeCanvas}
      role="img"
      aria-label={`PDF page ${page.pageNumber}`}
      style={{ aspectRatio: width / height }}
    />
  );
}
