/** Joins footprint records, drawings and similar species for the species page and Compare. */
import {
  listDiagnosticTraits,
  MAX_COMPARED_COUNT,
} from '../domain/tracks/comparison';
import { listSimilarSpecies } from '../domain/tracks/similarSpecies';
import { findTaxonFootprint } from '../domain/tracks/taxonFootprint';
import type { Catalog } from '../types/catalog';
import type {
  FootprintComparison,
  IllustratedRecord,
  SimilarCandidate,
  SpeciesTracks,
} from '../types/footprint';
import type { SpeciesSummary } from '../types/species';
import { loadFootprintForm } from './drawingService';
import { loadSpeciesIndex } from './speciesService';
import {
  loadFootprintRecord,
  loadSimilarSpeciesPairs,
  loadTaxonFootprints,
} from './trackService';

/** Null for an unknown species and for one without a footprint record. */
export async function loadIllustratedRecord(
  catalog: Catalog,
  speciesId: string,
): Promise<IllustratedRecord | null> {
  const [{ speciesById }, record] = await Promise.all([
    loadSpeciesIndex(catalog),
    loadFootprintRecord(catalog, speciesId),
  ]);
  const species = speciesById.get(speciesId);
  if (!species || !record) {
    return null;
  }
  return {
    species,
    record,
    form: await loadFootprintForm(catalog, record.formKey),
  };
}

export async function loadSpeciesTracks(
  catalog: Catalog,
  species: SpeciesSummary,
): Promise<SpeciesTracks | null> {
  const illustratedRecord = await loadIllustratedRecord(catalog, species.id);
  if (illustratedRecord) {
    return { level: 'species', ...illustratedRecord };
  }
  const taxonFootprint = findTaxonFootprint(
    await loadTaxonFootprints(catalog),
    species,
  );
  if (!taxonFootprint) {
    return null;
  }
  return {
    level: 'taxon',
    taxonFootprint,
    form: await loadFootprintForm(catalog, taxonFootprint.formKey),
  };
}

export async function loadSimilarCandidates(
  catalog: Catalog,
  speciesId: string,
): Promise<SimilarCandidate[]> {
  const similarSpecies = listSimilarSpecies(
    await loadSimilarSpeciesPairs(catalog),
    speciesId,
  );
  const candidates = await Promise.all(
    similarSpecies.map(async similar => {
      const candidate = await loadIllustratedRecord(catalog, similar.speciesId);
      return candidate
        ? [{ ...candidate, diagnosticTrait: similar.diagnosticTrait }]
        : [];
    }),
  );
  return candidates.flat();
}

export async function loadFootprintComparison(
  catalog: Catalog,
  speciesIds: readonly string[],
): Promise<FootprintComparison> {
  const [{ speciesById }, pairs] = await Promise.all([
    loadSpeciesIndex(catalog),
    loadSimilarSpeciesPairs(catalog),
  ]);
  const species = [...new Set(speciesIds)]
    .flatMap(speciesId => speciesById.get(speciesId) ?? [])
    .slice(0, MAX_COMPARED_COUNT);
  const records = await Promise.all(
    species.map(({ id }) => loadIllustratedRecord(catalog, id)),
  );
  return {
    species,
    illustratedRecords: records.filter(record => record !== null),
    diagnosticTraits: listDiagnosticTraits(species, pairs),
  };
}
