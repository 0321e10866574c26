/** Opens the share sheet, which also prints, with a copy of a PDF named after its title. */
import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../context/DependencyContext';
import { normalizeText } from '../domain/search/normalizeText';
import {
  getExportPath,
  resetExportDirectory,
} from '../services/exportDirectoryService';

interface PdfSharing {
  sharePdf: () => void;
  isSharing: boolean;
}

export function useSharePdf(path: string, title: string): PdfSharing {
  const { fileSystem, sharing, dialog } = useDevice();

  async function shareCopy(): Promise<void> {
    const label = normalizeText(title).replace(/[^a-z0-9]+/g, '-');
    const copyPath = getExportPath(fileSystem, label, '.pdf');
    await resetExportDirectory(fileSystem);
    await fileSystem.copyFile(path, copyPath);
    await sharing.shareContent({
      title,
      filePaths: [copyPath],
      mimeType: 'application/pdf',
    });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareCopy,
    onError: () =>
      dialog.showMessage(
        'The PDF wasn’t shared',
        'Check that this phone has free space, and try again.',
      ),
  });
  return { sharePdf: () => mutate(), isSharing: isPending };
}
