/** A park's species by evidence kind, with links to the full list and their tracks. */
import type { ReactElement } from 'react';
import { listSpeciesIdsWithFootprints } from '../../domain/parks/parkSpecies';
import { formatCount } from '../../domain/units/formatNumber';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EVIDENCE_KINDS, type Park, type ParkSpecies } from '../../types/park';
import LinkCard from '../common/LinkCard';
import Notice from '../common/Notice';
import SpeciesChipSection from './SpeciesChipSection';

interface ParkSpeciesSummaryProps {
  park: Park;
  parkSpecies: readonly ParkSpecies[];
}

const FIRST_SECTION_CHIP_COUNT = 21;
const LATER_SECTION_CHIP_COUNT = 6;

export default function ParkSpeciesSummary({
  park,
  parkSpecies,
}: ParkSpeciesSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  if (parkSpecies.length === 0) {
    return (
      <Notice message="The guide has no records or range maps of this park’s animals." />
    );
  }
  const firstEvidenceKind = parkSpecies[0].evidenceKind;
  const footprintSpeciesIds = listSpeciesIdsWithFootprints(parkSpecies);
  return (
    <>
      {EVIDENCE_KINDS.map(evidenceKind => (
        <SpeciesChipSection
          key={evidenceKind}
          park={park}
          evidenceKind={evidenceKind}
          parkSpecies={parkSpecies}
          maxChipCount={
            evidenceKind === firstEvidenceKind
              ? FIRST_SECTION_CHIP_COUNT
              : LATER_SECTION_CHIP_COUNT
          }
        />
      ))}
      <LinkCard
        icon="format-list-bulleted"
        title="Show all"
        subtitle={formatCount(parkSpecies.length, 'animal')}
        onPress={() => navigation.push('ParkSpecies', { parkId: park.id })}
      />
      {footprintSpeciesIds.length > 0 && (
        <LinkCard
          icon="paw"
          title="Tracks to look for"
          subtitle="The footprints of this park’s animals"
          onPress={() =>
            navigation.push('FootprintGallery', {
              title: park.name,
              speciesIds: footprintSpeciesIds,
            })
          }
        />
      )}
    </>
  );
}
