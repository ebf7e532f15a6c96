import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import {
  type ReactElement,
  type UIEvent,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { PdfViewProps } from '../../src/shared/services';
import { loadPdf } from '../services/pdf';
import { PdfPage } from './PdfPage';

function getPages(pdf: PDFDocumentProxy): Promise<PDFPageProxy[]> {
  return Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)),
  );
}

export function PdfView({
  uri,
  initialPage,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [pages, setPages] = useState<PDFPageProxy[]>([]);

  const handleError = useEffectEvent(onError);
  const handleLoad = useEffectEvent((loadedPages: PDFPageProxy[]) => {
    setPages(loadedPages);
    onPageChange(initialPage, loadedPages.length);
  });

  useEffect(() => {
    const loadingTask = loadPdf(uri);
    loadingTask.promise.then(getPages).then(handleLoad, () => {
      if (!loadingTask.destroyed) {
        handleError();
      }
    });
    return () => void loadingTask.destroy();
  }, [uri]);

  useLayoutEffect(() => {
    containerRef.current?.children[initialPage - 1]?.scrollIntoView();
  }, [pages, initialPage]);

  function handleScroll({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { top, height } = currentTarget.getBoundingClientRect();
    const pageIndex = [...currentTarget.children].findLastIndex(
      canvas => canvas.getBoundingClientRect().top <= top + height / 3,
    );
    onPageChange(pageIndex + 1, pages.length);
  }

  return (
    <div
      ref={containerRef}
      className="pdf-view"
      tabIndex={0}
      onScroll={handleScroll}
    >
      {pages.map(page => (
        <PdfPage key={page.pageNumber} page={page} />
      ))}
    </div>
  );
}
