/** Opens a PDF from the device's copy, downloading it first when that is missing or outdated. */
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useConfig, useDevice } from '../context/DependencyContext';
import { DownloadError } from '../domain/media/DownloadError';
import {
  downloadPdf,
  findCachedPdf,
  type CachedPdf,
} from '../services/pdfService';
import { useIsOnline } from './useIsOnline';
import { PDF_CACHE_QUERY_KEY } from './usePdfDownloads';

export type PdfErrorCode =
  | 'offline'
  | 'notConfigured'
  | 'download'
  | 'storage'
  | 'corrupt';

/** `downloadedFraction` is null while the cache is being read. */
type PdfState =
  | { status: 'loading'; downloadedFraction: number | null }
  | { status: 'ready'; pdf: CachedPdf }
  | { status: 'failed'; errorCode: PdfErrorCode };

interface PdfDocument {
  state: PdfState;
  retryLoad: () => void;
  /** Deletes a copy that the viewer cannot render. */
  discardCorruptPdf: (pdf: CachedPdf) => Promise<void>;
}

export function usePdfDocument(mediaKey: string): PdfDocument {
  const { fileSystem } = useDevice();
  const { mediaUrl } = useConfig();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const [downloadedFraction, setDownloadedFraction] = useState<number | null>(
    null,
  );
  const queryKey = ['pdfDocument', mediaKey];

  function handleProgress(
    receivedBytes: number,
    totalBytes: number | null,
  ): void {
    setDownloadedFraction(
      totalBytes ? Math.min(receivedBytes / totalBytes, 1) : 0,
    );
  }

  async function loadPdf(signal: AbortSignal): Promise<PdfState> {
    const cachedPdf = await findCachedPdf(fileSystem, mediaKey);
    function createFallbackState(errorCode: PdfErrorCode): PdfState {
      return cachedPdf
        ? { status: 'ready', pdf: cachedPdf }
        : { status: 'failed', errorCode };
    }
    if (cachedPdf && !cachedPdf.isOutdated) {
      return { status: 'ready', pdf: cachedPdf };
    }
    if (mediaUrl === null) {
      return createFallbackState('notConfigured');
    }
    if (!isOnline) {
      return createFallbackState('offline');
    }
    try {
      setDownloadedFraction(0);
      const pdf = await downloadPdf(fileSystem, {
        mediaUrl,
        mediaKey,
        signal,
        onProgress: handleProgress,
      });
      queryClient.invalidateQueries({ queryKey: PDF_CACHE_QUERY_KEY });
      return { status: 'ready', pdf };
    } catch (error) {
      const isStorageError =
        error instanceof DownloadError && error.code === 'storage';
      return createFallbackState(isStorageError ? 'storage' : 'download');
    }
  }

  async function discardCorruptPdf({ path }: CachedPdf): Promise<void> {
    await fileSystem.deletePath(path).catch(console.warn);
    queryClient.setQueryData<PdfState>(queryKey, {
      status: 'failed',
      errorCode: 'corrupt',
    });
    await queryClient.invalidateQueries({ queryKey: PDF_CACHE_QUERY_KEY });
  }

  const { data, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) => loadPdf(signal),
  });
  const state: PdfState = isFetching
    ? { status: 'loading', downloadedFraction }
    : data ?? { status: 'failed', errorCode: 'download' };

  const hasReconnected =
    isOnline && state.status === 'failed' && state.errorCode === 'offline';
  useEffect(() => {
    if (hasReconnected) {
      refetch();
    }
  }, [hasReconnected, refetch]);

  return { state, retryLoad: refetch, discardCorruptPdf };
}
