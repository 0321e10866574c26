/** Joins content/tracks.csv to the species and the drawings, one record per species. */
import type { FootprintRecord, FootRecord } from '../../src/types/footprint';
import { assertNoIssues } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { checkLinkedColumn } from '../content/rowIssues';
import {
  FORMS_DIRECTORY,
  loadFootprintForms,
} from '../drawings/loadFootprintForms';
import { loadSpecies, SPECIES_FILE_NAME } from '../species/loadSpecies';
import { checkSizePlausibility } from './checkSizePlausibility';
import {
  APPROXIMATE_SOURCE,
  loadFootprintRows,
  type FootprintRow,
} from './loadFootprintRows';

function createFootRecord(row: FootprintRow): FootRecord {
  return {
    foot: row.foot,
    length: {
      minMm: row.lengthMinMm,
      maxMm: row.lengthMaxMm,
      isApproximate: !row.citedDimensions.includes('length'),
    },
    width: {
      minMm: row.widthMinMm,
      maxMm: row.widthMaxMm,
      isApproximate: !row.citedDimensions.includes('width'),
    },
    clawsInLength: row.clawsInLength,
    toeCount: row.toeCount,
    claws: row.claws,
    shape: row.shape,
  };
}

function createFootprintRecord(
  speciesId: string,
  rows: FootprintRow[],
): FootprintRecord {
  const citedRow = rows.find(row => row.source !== APPROXIMATE_SOURCE);
  return {
    speciesId,
    formKey: rows[0].form,
    gait: rows[0].gait,
    abundance: rows[0].abundance,
    sourceUrl: citedRow?.source ?? null,
    feet: rows.map(createFootRecord),
  };
}

/** Maps each species id to its record, in the order of the species index. */
export function loadFootprintRecords(
  source: ContentSource,
): ReadonlyMap<string, FootprintRecord> {
  const rowsByName = source.loadOnce(loadFootprintRows);
  const { species, speciesByScientificName } = source.loadOnce(loadSpecies);
  const forms = source.loadOnce(loadFootprintForms);
  const rows = [...rowsByName.values()].flat();
  assertNoIssues([
    ...checkLinkedColumn(
      rows,
      'scientificName',
      speciesByScientificName,
      SPECIES_FILE_NAME,
    ),
    ...checkLinkedColumn(rows, 'form', forms, FORMS_DIRECTORY),
    ...checkSizePlausibility(rows, speciesByScientificName),
  ]);

  const recordsBySpeciesId = new Map<string, FootprintRecord>();
  for (const { id, scientificName } of species) {
    const speciesRows = rowsByName.get(scientificName);
    if (speciesRows) {
      recordsBySpeciesId.set(id, createFootprintRecord(id, speciesRows));
    }
  }
  return recordsBySpeciesId;
}
