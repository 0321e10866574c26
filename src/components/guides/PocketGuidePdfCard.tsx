/** Chooses a pocket guide's paper size, shows whether that PDF is saved, and opens it. */
import { useState, type ReactElement } from 'react';
import { SCALE_BARS } from '../../domain/guides/scaleBars';
import { PAPER_SIZE_LABELS } from '../../domain/guides/guideLabels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSavedPaperSizes } from '../../hooks/useSavedPaperSizes';
import { useSetting } from '../../hooks/useSettings';
import {
  PAPER_SIZES,
  type PaperSize,
  type PocketGuideSummary,
} from '../../types/guide';
import type { UnitSystem } from '../../types/settings';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Button from '../common/Button';
import Card from '../common/Card';
import SegmentedControl from '../common/SegmentedControl';

interface PocketGuidePdfCardProps {
  guide: PocketGuideSummary;
}

const PAPER_OPTIONS = PAPER_SIZES.map(value => ({
  value,
  label: PAPER_SIZE_LABELS[value],
}));
const DEFAULT_PAPER_SIZES: Record<UnitSystem, PaperSize> = {
  metric: 'a4',
  imperial: 'letter',
};

export default function PocketGuidePdfCard({
  guide,
}: PocketGuidePdfCardProps): ReactElement {
  const navigation = useAppNavigation();
  const unitSystem = useSetting('unitSystem');
  const savedPaperSizes = useSavedPaperSizes(guide);
  const [chosenPaperSize, setChosenPaperSize] = useState<PaperSize>();
  const paperSize =
    chosenPaperSize ?? savedPaperSizes[0] ?? DEFAULT_PAPER_SIZES[unitSystem];
  const isSaved = savedPaperSizes.includes(paperSize);

  function handleOpenPress(): void {
    navigation.push('PdfViewer', {
      title: guide.title,
      mediaKey: guide.pdfKeys[paperSize],
    });
  }

  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        Print it at life size
      </AppText>
      <Badge
        label={isSaved ? 'Saved for offline use' : 'Not saved yet'}
        tone={isSaved ? 'positive' : 'neutral'}
      />
      <AppText variant="detail" color="secondaryText">
        {`Tap Share in the PDF to print it. Choose 100% or “Actual size”, then check that the bar measures ${SCALE_BARS[unitSystem].label}.`}
      </AppText>
      <SegmentedControl
        label="Paper size"
        options={PAPER_OPTIONS}
        value={paperSize}
        onChange={setChosenPaperSize}
      />
      <Button
        label={isSaved ? 'Open PDF' : 'Download PDF'}
        icon={isSaved ? 'file-document-outline' : 'download'}
        onPress={handleOpenPress}
      />
    </Card>
  );
}
