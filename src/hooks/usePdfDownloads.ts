/** The PDFs that are saved on the device: whether one is there, their size, and deleting them. */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { sum } from 'd3-array';
import { useDevice } from '../context/DependencyContext';
import {
  deleteCachedPdfs,
  findCachedPdf,
  listCachedPdfs,
} from '../services/pdfService';

interface PdfDownloads {
  /** Undefined until the directory has been read. */
  usage: { fileCount: number; sizeBytes: number } | undefined;
  /** Asks for confirmation first, and reports a failure to the user. */
  clearDownloads: () => void;
}

export const PDF_CACHE_QUERY_KEY = ['pdfCache'];

export function useIsPdfSaved(mediaKey: string): boolean {
  const { fileSystem } = useDevice();
  const { data: cachedPdf } = useQuery({
    queryKey: [...PDF_CACHE_QUERY_KEY, 'file', mediaKey],
    queryFn: () => findCachedPdf(fileSystem, mediaKey),
  });
  return Boolean(cachedPdf);
}

export function usePdfDownloads(): PdfDownloads {
  const { fileSystem, dialog } = useDevice();
  const queryClient = useQueryClient();
  const { data: files } = useQuery({
    queryKey: [...PDF_CACHE_QUERY_KEY, 'list'],
    queryFn: () => listCachedPdfs(fileSystem),
  });

  async function confirmAndDeletePdfs(): Promise<void> {
    const isConfirmed = await dialog.requestConfirmation({
      title: 'Clear downloads?',
      message:
        'Saved PDFs will need a connection to open again. Your notes and photos stay.',
      confirmLabel: 'Clear',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteCachedPdfs(fileSystem);
    }
  }

  const { mutate } = useMutation({
    mutationFn: confirmAndDeletePdfs,
    onError: () =>
      dialog.showMessage('Downloads weren’t cleared', 'Please try again.'),
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: PDF_CACHE_QUERY_KEY }),
  });
  return {
    usage: files && {
      fileCount: files.length,
      sizeBytes: sum(files, file => file.sizeBytes),
    },
    clearDownloads: () => mutate(),
  };
}
