/** The guides that mention a species, for its page. */
import { useState, type ReactNode } from 'react';
import { GUIDE_SECTION_LABELS } from '../../domain/guides/guideLabels';
import { listGuidesForSpecies } from '../../domain/guides/guideLists';
import { useGuideIndex } from '../../hooks/useGuideQueries';
import type { SpeciesProfile } from '../../types/speciesProfile';
import Button from '../common/Button';
import Section from '../common/Section';
import GuideCard from './GuideCard';

interface RelatedGuidesSectionProps {
  species: SpeciesProfile;
}

const COLLAPSED_GUIDE_COUNT = 3;

export default function RelatedGuidesSection({
  species,
}: RelatedGuidesSectionProps): ReactNode {
  const { data: index } = useGuideIndex();
  const [isExpanded, setIsExpanded] = useState(false);
  const guides = index ? listGuidesForSpecies(index, species.id) : [];
  if (guides.length === 0) {
    return null;
  }
  const visibleGuides = isExpanded
    ? guides
    : guides.slice(0, COLLAPSED_GUIDE_COUNT);
  return (
    <Section title="In the guides">
      {visibleGuides.map(guide => (
        <GuideCard
          key={guide.id}
          guide={guide}
          detail={GUIDE_SECTION_LABELS[guide.section]}
        />
      ))}
      {visibleGuides.length < guides.length && (
        <Button
          label={`Show all ${guides.length} guides`}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
