/** Assembles the full species record from its stored parts. */
import type { SpeciesSummary } from '../../types/species';
import {
  FAMILY_FIELDS,
  type FamilyProfile,
  type SpeciesDetails,
  type SpeciesProfile,
} from '../../types/speciesProfile';
import { composeDescription } from './composeDescription';
import { createReferenceLinks } from './referenceLinks';
import { getSoundQuery } from './soundQuery';

/** A full profile inherits no family text: its null `safety` means no known danger. */
export function createSpeciesProfile(
  species: SpeciesSummary & SpeciesDetails,
  family: FamilyProfile | undefined,
): SpeciesProfile {
  const fields = { ...species, familyCommonName: family?.commonName ?? null };
  const inherited = species.hasFullProfile ? undefined : family;
  const { groupName, trackingTips, safety } = inherited ?? species;
  return {
    ...fields,
    description: species.description ?? composeDescription(fields),
    groupName,
    trackingTips,
    safety,
    familyFields: FAMILY_FIELDS.filter(field => inherited?.[field]),
    rangeGeoJsonKey: species.isDomestic ? null : species.id,
    referenceLinks: createReferenceLinks(species),
    soundQuery: getSoundQuery(species),
  };
}
