/** The guides of one section as link cards under their topics. */
import { memo, type ReactElement } from 'react';
import {
  groupGuidesByTopic,
  listBeginnerGuides,
} from '../../domain/guides/guideLists';
import { useGuideIndex } from '../../hooks/useGuideQueries';
import type { GuideSection, GuideSummary } from '../../types/guide';
import DeferredContent from '../common/DeferredContent';
import QueryBoundary from '../common/QueryBoundary';
import Section from '../common/Section';
import BeginnerStepsPanel from './BeginnerStepsPanel';
import GuideCard from './GuideCard';
import PocketGuideCard from './PocketGuideCard';

interface GuideSectionListProps {
  section: GuideSection;
}

function renderCard(guide: GuideSummary): ReactElement {
  return guide.section === 'pocket' ? (
    <PocketGuideCard key={guide.id} guide={guide} />
  ) : (
    <GuideCard key={guide.id} guide={guide} />
  );
}

function GuideSectionList({ section }: GuideSectionListProps): ReactElement {
  const indexQuery = useGuideIndex();
  return (
    <QueryBoundary query={indexQuery}>
      {index => (
        <>
          {section === 'article' && (
            <BeginnerStepsPanel guides={listBeginnerGuides(index)} />
          )}
          {groupGuidesByTopic(index, section).map(([topic, guides]) => (
            <Section key={topic} title={topic}>
              <DeferredContent>{guides.map(renderCard)}</DeferredContent>
            </Section>
          ))}
        </>
      )}
    </QueryBoundary>
  );
}

export default memo(GuideSectionList);
