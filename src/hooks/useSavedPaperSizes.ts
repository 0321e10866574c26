/** The paper sizes in which a pocket guide's PDF is saved on the device. */
import {
  PAPER_SIZES,
  type PaperSize,
  type PocketGuideSummary,
} from '../types/guide';
import { useIsPdfSaved } from './usePdfDownloads';

export function useSavedPaperSizes({
  pdfKeys,
}: PocketGuideSummary): PaperSize[] {
  const isSaved: Record<PaperSize, boolean> = {
    a4: useIsPdfSaved(pdfKeys.a4),
    letter: useIsPdfSaved(pdfKeys.letter),
  };
  return PAPER_SIZES.filter(paperSize => isSaved[paperSize]);
}
