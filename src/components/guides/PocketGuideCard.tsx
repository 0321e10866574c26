/** The link card of a pocket guide, which also says whether its PDF is saved. */
import type { ReactElement } from 'react';
import { useSavedPaperSizes } from '../../hooks/useSavedPaperSizes';
import type { PocketGuideSummary } from '../../types/guide';
import GuideCard from './GuideCard';

interface PocketGuideCardProps {
  guide: PocketGuideSummary;
}

export default function PocketGuideCard({
  guide,
}: PocketGuideCardProps): ReactElement {
  const isSaved = useSavedPaperSizes(guide).length > 0;
  return (
    <GuideCard guide={guide} detail={isSaved ? 'PDF saved' : 'PDF not saved'} />
  );
}
