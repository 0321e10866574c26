/** The Animals filters: AND across fields, OR within a field. */
import type {
  Diet,
  IucnStatus,
  SpeciesSummary,
  SpeciesType,
} from '../../types/species';

export interface SpeciesFilters {
  types: readonly SpeciesType[];
  diets: readonly Diet[];
  iucnStatuses: readonly IucnStatus[];
}

export const EMPTY_SPECIES_FILTERS: SpeciesFilters = {
  types: [],
  diets: [],
  iucnStatuses: [],
};

export function countActiveFilters({
  types,
  diets,
  iucnStatuses,
}: SpeciesFilters): number {
  return types.length + diets.length + iucnStatuses.length;
}

function isValueAllowed<Value>(
  selectedValues: readonly Value[],
  value: Value,
): boolean {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

export function filterSpecies(
  speciesList: readonly SpeciesSummary[],
  filters: SpeciesFilters,
): readonly SpeciesSummary[] {
  if (countActiveFilters(filters) === 0) {
    return speciesList;
  }
  return speciesList.filter(
    species =>
      isValueAllowed(filters.types, species.type) &&
      isValueAllowed(filters.diets, species.diet) &&
      isValueAllowed(filters.iucnStatuses, species.iucnStatus),
  );
}
