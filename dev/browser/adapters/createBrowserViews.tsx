/** The browser's map, PDF viewer and video player. */
import type { DeviceAdapters } from '../../../src/types/device';
import type { BlobStore } from './BlobStore';

type BrowserViews = Pick<DeviceAdapters, 'MapView' | 'PdfView' | 'VideoPlayer'>;

export function createBrowserViews(_blobStore: BlobStore): BrowserViews {
  return { MapView: null, PdfView: () => null, VideoPlayer: () => null };
}
