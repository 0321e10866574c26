/** The preview's PdfView. A double click zooms, as a double tap does on the phone. */
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { PdfViewProps } from '../../../src/types/deviceViews';
import type { BlobStore } from '../adapters/BlobStore';

interface BrowserPdfViewProps extends PdfViewProps {
  blobStore: BlobStore;
}

export default function BrowserPdfView({
  blobStore,
  path,
  onError,
}: BrowserPdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    // `onError` deletes the file, so it reports only a damaged PDF, not a failed import.
    async function showPages(): Promise<void> {
      const { renderPdfPages } = await import('./pdfRenderer');
      try {
        const canvases = await renderPdfPages(blobStore.getBlob(path));
        containerRef.current?.replaceChildren(...canvases);
      } catch {
        handleError();
      }
    }
    showPages().catch(() =>
      containerRef.current?.replaceChildren(
        'The preview could not load pdf.js. Reload the page while online.',
      ),
    );
  }, [blobStore, path]);

  return (
    <div
      ref={containerRef}
      role="document"
      aria-label="PDF document"
      tabIndex={0}
      className="fill pdf-view"
      onDoubleClick={event => event.currentTarget.classList.toggle('zoomed')}
    />
  );
}
