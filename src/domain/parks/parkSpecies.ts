/** Lists a park's species with the evidence for each, notable animals first. */
import type {
  CoastPosition,
  EvidenceKind,
  ParkDetails,
  ParkSpecies,
} from '../../types/park';
import type {
  SpeciesIndex,
  SpeciesPresence,
  SpeciesSummary,
} from '../../types/species';

type ParkEvidence = Pick<
  ParkDetails,
  'speciesIds' | 'recordedSpeciesIds' | 'coastPosition'
>;

/** One range cell can cover both sea and mainland, so it would put whales inland and deer on a reef. */
export function isCompatibleWithCoastPosition(
  { type, order, habitat }: Pick<SpeciesSummary, 'type' | 'order' | 'habitat'>,
  coastPosition: CoastPosition,
): boolean {
  switch (coastPosition) {
    case 'inland':
      return habitat !== 'marine';
    case 'coastal':
      return true;
    case 'offshore':
      return habitat === 'marine' || type === 'bird' || order === 'Chiroptera';
  }
}

/** Species that many parks are known for come first, then the largest. */
function sortByNotability(
  speciesList: SpeciesSummary[],
  signatureCounts: ReadonlyMap<string, number>,
): SpeciesSummary[] {
  return speciesList
    .map(species => ({
      species,
      parkCount: signatureCounts.get(species.id) ?? 0,
      sizeCm: species.sizeMaxCm ?? 0,
    }))
    .sort(
      (first, second) =>
        second.parkCount - first.parkCount || second.sizeCm - first.sizeCm,
    )
    .map(({ species }) => species);
}

function attachEvidence(
  speciesList: SpeciesSummary[],
  evidenceKind: EvidenceKind,
): ParkSpecies[] {
  return speciesList.map(species => ({ species, evidenceKind }));
}

/** Each species appears once, under the first of signature, recorded and likely that applies. */
export function listParkSpecies(
  park: ParkEvidence,
  index: SpeciesIndex,
  presence: SpeciesPresence,
  signatureCounts: ReadonlyMap<string, number>,
): ParkSpecies[] {
  const listedIds = new Set([...park.speciesIds, ...park.recordedSpeciesIds]);
  const signature = park.speciesIds.flatMap(
    id => index.speciesById.get(id) ?? [],
  );
  const recorded = park.recordedSpeciesIds
    .filter(id => !park.speciesIds.includes(id))
    .flatMap(id => index.speciesById.get(id) ?? []);
  const likely = index.species
    .filter(species => presence.getLevel(species) === 'inRange')
    .filter(species => !species.isDomestic && !listedIds.has(species.id))
    .filter(species =>
      isCompatibleWithCoastPosition(species, park.coastPosition),
    );
  return [
    ...attachEvidence(signature, 'signature'),
    ...attachEvidence(sortByNotability(recorded, signatureCounts), 'recorded'),
    ...attachEvidence(sortByNotability(likely, signatureCounts), 'likely'),
  ];
}

/** A park's own lists outrank the range maps, so their species count as in range. */
export function applyParkEvidence(
  presence: SpeciesPresence,
  park: ParkEvidence,
): SpeciesPresence {
  const listedIds = new Set([...park.speciesIds, ...park.recordedSpeciesIds]);
  return {
    ...presence,
    getLevel: species =>
      listedIds.has(species.id) ? 'inRange' : presence.getLevel(species),
  };
}

export function listSpeciesIdsWithFootprints(
  parkSpecies: readonly ParkSpecies[],
): string[] {
  return parkSpecies
    .filter(({ species }) => species.pawIllustrationKey !== null)
    .map(({ species }) => species.id);
}
