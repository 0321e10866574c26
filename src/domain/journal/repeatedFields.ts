/** Finds the fields that a new entry can copy from the previous entry of the same outing. */
import {
  UNIDENTIFIED_SPECIES_ID,
  type EntrySpecies,
  type JournalEntry,
  type JournalFormValues,
} from '../../types/journal';
import type { Substrate } from '../../types/observation';
import { calculateMinutesBetween } from '../time/timestamps';
import { getEntrySpecies } from './entrySpecies';

interface RepeatedFields {
  species: EntrySpecies | null;
  substrate: Substrate | null;
}

const MAX_INTERVAL_MINUTES = 180;

function isIdentified(species: EntrySpecies | null): boolean {
  return species !== null && species.speciesId !== UNIDENTIFIED_SPECIES_ID;
}

/** A field is null when `values` already has it, or `previousEntry` does not. */
export function findRepeatedFields(
  previousEntry: JournalEntry | undefined,
  values: Pick<JournalFormValues, 'observedAt' | 'species' | 'substrate'>,
): RepeatedFields {
  if (
    !previousEntry ||
    calculateMinutesBetween(previousEntry.observedAt, values.observedAt) >
      MAX_INTERVAL_MINUTES
  ) {
    return { species: null, substrate: null };
  }
  const canCopySpecies =
    isIdentified(previousEntry) && !isIdentified(values.species);
  return {
    species: canCopySpecies ? getEntrySpecies(previousEntry) : null,
    substrate: values.substrate === null ? previousEntry.substrate : null,
  };
}
