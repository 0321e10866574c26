/** The browser's map, PDF viewer and video player. */
import type { DeviceAdapters } from '../../../src/types/device';
import BrowserMapView from '../views/BrowserMapView';
import BrowserPdfView from '../views/BrowserPdfView';
import BrowserVideoPlayer from '../views/BrowserVideoPlayer';
import '../views/views.css';
import type { BlobStore } from './BlobStore';

type BrowserViews = Pick<DeviceAdapters, 'MapView' | 'PdfView' | 'VideoPlayer'>;

/** A saved PDF must open after the browser goes offline, when pdf.js can no longer be fetched. */
function preloadPdfRenderer(blobStore: BlobStore): void {
  if ([...blobStore.blobsByPath.keys()].some(path => path.endsWith('.pdf'))) {
    import('../views/pdfRenderer').catch(console.warn);
  }
}

export function createBrowserViews(blobStore: BlobStore): BrowserViews {
  preloadPdfRenderer(blobStore);
  return {
    MapView: BrowserMapView,
    PdfView: props => <BrowserPdfView {...props} blobStore={blobStore} />,
    VideoPlayer: BrowserVideoPlayer,
  };
}
