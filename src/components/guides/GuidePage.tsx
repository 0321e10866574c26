/** The reader: a guide's heading and text, a pocket guide's PDF and gallery, and the guide to read next. */
import type { ReactElement } from 'react';
import type { GuideDocument } from '../../types/guide';
import ScrollScreen from '../common/ScrollScreen';
import Section from '../common/Section';
import GuideCard from './GuideCard';
import GuideHeading from './GuideHeading';
import GuideMarkdown from './GuideMarkdown';
import PocketGuideGallery from './PocketGuideGallery';
import PocketGuidePdfCard from './PocketGuidePdfCard';

interface GuidePageProps {
  guideDocument: GuideDocument;
}

export default function GuidePage({
  guideDocument,
}: GuidePageProps): ReactElement {
  const { guide, body, beginnerStep, nextGuide } = guideDocument;
  const isPocketGuide = guide.section === 'pocket';
  return (
    <ScrollScreen>
      <GuideHeading guide={guide} beginnerStep={beginnerStep} />
      {isPocketGuide && (
        <>
          <PocketGuidePdfCard guide={guide} />
          <PocketGuideGallery speciesIds={guide.gallerySpeciesIds} />
        </>
      )}
      <GuideMarkdown markdown={body} />
      {nextGuide && !isPocketGuide && (
        <Section title="Read next">
          <GuideCard guide={nextGuide} />
        </Section>
      )}
    </ScrollScreen>
  );
}
