/** The species data that a journal entry keeps, and the privacy rule that depends on it. */
import {
  UNIDENTIFIED_SPECIES_ID,
  type EntrySpecies,
  type JournalEntry,
} from '../../types/journal';
import type { SpeciesIndex, SpeciesSummary } from '../../types/species';

export interface ExportedEntry extends JournalEntry {
  areCoordinatesWithheld?: boolean;
}

const THREATENED_STATUSES: readonly unknown[] = ['VU', 'EN', 'CR'];

export const UNIDENTIFIED_SPECIES: EntrySpecies = {
  speciesId: UNIDENTIFIED_SPECIES_ID,
  speciesName: 'Unidentified animal',
  scientificName: null,
  iucnStatus: null,
};

export function createEntrySpecies(species: SpeciesSummary): EntrySpecies {
  return {
    speciesId: species.id,
    speciesName: species.commonName,
    scientificName: species.scientificName,
    iucnStatus: species.iucnStatus,
  };
}

export function getEntrySpecies(entry: JournalEntry): EntrySpecies {
  const { speciesId, speciesName, scientificName, iucnStatus } = entry;
  return { speciesId, speciesName, scientificName, iucnStatus };
}

export function findEntrySpecies(
  speciesIndex: SpeciesIndex | undefined,
  speciesId: string | undefined,
): EntrySpecies | null {
  if (speciesId === UNIDENTIFIED_SPECIES_ID) {
    return UNIDENTIFIED_SPECIES;
  }
  const species = speciesId && speciesIndex?.speciesById.get(speciesId);
  return species ? createEntrySpecies(species) : null;
}

/** The species counts as threatened if the entry or the current catalog says so. */
export function hasSensitiveCoordinates(
  entry: JournalEntry,
  speciesById: SpeciesIndex['speciesById'],
): boolean {
  const statuses = [
    entry.iucnStatus,
    speciesById.get(entry.speciesId)?.iucnStatus,
  ];
  return (
    entry.lat !== null &&
    statuses.some(status => THREATENED_STATUSES.includes(status))
  );
}

export function withholdSensitiveCoordinates(
  entry: JournalEntry,
  speciesById: SpeciesIndex['speciesById'],
): ExportedEntry {
  return hasSensitiveCoordinates(entry, speciesById)
    ? { ...entry, lat: null, lon: null, areCoordinatesWithheld: true }
    : entry;
}
