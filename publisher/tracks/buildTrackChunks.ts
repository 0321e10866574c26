/** Builds the catalog chunks of footprint records, taxon footprints and similar species. */
import { getGenus } from '../../src/domain/species/taxonLookup';
import {
  getRecordChunkName,
  RECORD_CHUNK_NAMES,
  SIMILAR_SPECIES_CHUNK_NAME,
  TAXON_FOOTPRINTS_CHUNK_NAME,
} from '../../src/domain/tracks/trackChunks';
import { assertNoIssues, type ContentIssue } from '../content/ContentError';
import type { ChunkMap, ContentSource } from '../content/contentSource';
import { checkLinkedColumn } from '../content/rowIssues';
import {
  FORMS_DIRECTORY,
  loadFootprintForms,
} from '../drawings/loadFootprintForms';
import { loadSpecies, SPECIES_FILE_NAME } from '../species/loadSpecies';
import { loadFootprintRecords } from './loadFootprintRecords';
import { loadSimilarSpecies } from './loadSimilarSpecies';
import { loadTaxonFootprints, loadTaxonRows } from './loadTaxonFootprints';

function checkTaxonLinks(source: ContentSource): ContentIssue[] {
  const rows = source
    .loadOnce(loadTaxonRows)
    .map(row => ({ ...row, form: row.form ?? [] }));
  const forms = source.loadOnce(loadFootprintForms);
  const taxa = new Set(
    source
      .loadOnce(loadSpecies)
      .species.flatMap(({ scientificName, family, order }) => [
        getGenus(scientificName),
        family,
        order,
      ]),
  );
  return [
    ...checkLinkedColumn(rows, 'taxon', taxa, SPECIES_FILE_NAME),
    ...checkLinkedColumn(rows, 'form', forms, FORMS_DIRECTORY),
  ];
}

export function buildTrackChunks(source: ContentSource): ChunkMap {
  assertNoIssues(checkTaxonLinks(source));
  const records = [...source.loadOnce(loadFootprintRecords).values()];
  const chunks: ChunkMap = {
    [TAXON_FOOTPRINTS_CHUNK_NAME]: source.loadOnce(loadTaxonFootprints),
    [SIMILAR_SPECIES_CHUNK_NAME]: source.loadOnce(loadSimilarSpecies),
  };
  for (const chunkName of RECORD_CHUNK_NAMES) {
    chunks[chunkName] = records.filter(
      record => getRecordChunkName(record.speciesId) === chunkName,
    );
  }
  return chunks;
}
