/** Loads the park tables, checks them and joins them into one record per park. */
import { group, sort } from 'd3-array';
import { normalizeText } from '../../src/domain/search/normalizeText';
import type { Park } from '../../src/types/park';
import { assertNoIssues } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { readCsvDirectory } from '../content/readCsvDirectory';
import { readCsvTable } from '../content/readCsvTable';
import { checkLinkedColumn, checkUniqueColumn } from '../content/rowIssues';
import { loadSpecies } from '../species/loadSpecies';
import {
  checkSpeciesPairings,
  listSignaturePairings,
} from './checkSpeciesPairings';
import { composeParkDescription } from './composeParkDescription';
import {
  countryNamesRowSchema,
  featuredRowSchema,
  parkRowSchema,
  parkVideoRowSchema,
  surveyRowSchema,
} from './parkRowSchemas';

interface ParkRecord extends Park {
  /** The park's name, then its other names and its country's names. */
  searchNames: string[];
}

export const PARKS_FILE_NAME = 'parks.csv';

/** Returns the parks in index order: featured first, then the rest, each sorted by name. */
export function loadParks(source: ContentSource): ParkRecord[] {
  const { speciesByScientificName } = source.loadOnce(loadSpecies);
  const parkRows = readCsvTable(source, PARKS_FILE_NAME, parkRowSchema);
  const featuredRows = readCsvDirectory(
    source,
    'featured-parks',
    featuredRowSchema,
  );
  const surveyRows = readCsvTable(source, 'park-species.csv', surveyRowSchema);
  const videoRows = readCsvTable(source, 'park-videos.csv', parkVideoRowSchema);
  const countryRows = readCsvTable(
    source,
    'country-names.csv',
    countryNamesRowSchema,
  );
  const parksById = new Map(parkRows.map(row => [row.id, row]));

  assertNoIssues([
    ...checkUniqueColumn(parkRows, 'id'),
    ...checkUniqueColumn(featuredRows, 'parkId'),
    ...checkUniqueColumn(countryRows, 'country'),
    ...checkLinkedColumn(
      countryRows,
      'country',
      new Set(parkRows.map(row => row.country)),
      PARKS_FILE_NAME,
    ),
    ...checkLinkedColumn(
      [...featuredRows, ...surveyRows, ...videoRows],
      'parkId',
      parksById,
      PARKS_FILE_NAME,
    ),
    ...checkSpeciesPairings(
      featuredRows.flatMap(listSignaturePairings),
      parksById,
      speciesByScientificName,
    ),
    ...checkSpeciesPairings(surveyRows, parksById, speciesByScientificName),
  ]);

  const featuredRowsByParkId = new Map(
    featuredRows.map(row => [row.parkId, row]),
  );
  const surveyRowsByParkId = group(surveyRows, row => row.parkId);
  const videoRowsByParkId = group(videoRows, row => row.parkId);
  const otherNamesByCountry = new Map(
    countryRows.map(row => [row.country, row.otherNames]),
  );

  function resolveSpeciesIds(scientificNames: readonly string[]): string[] {
    return scientificNames.flatMap(
      name => speciesByScientificName.get(name)?.id ?? [],
    );
  }

  const parks = parkRows.map((row): ParkRecord => {
    const featuredRow = featuredRowsByParkId.get(row.id);
    const surveyRecords = surveyRowsByParkId.get(row.id) ?? [];
    const videos = videoRowsByParkId.get(row.id) ?? [];
    return {
      ...row,
      searchNames: [
        row.name,
        ...row.otherNames,
        row.country,
        ...(otherNamesByCountry.get(row.country) ?? []),
      ],
      isFeatured: featuredRow !== undefined,
      isPositionApproximate: row.sources.includes('model-written'),
      isWorldHeritageSite: row.unescoId !== null,
      description: featuredRow?.description ?? composeParkDescription(row),
      speciesIds: resolveSpeciesIds(featuredRow?.scientificNames ?? []),
      recordedSpeciesIds: resolveSpeciesIds(
        surveyRecords.map(record => record.scientificName),
      ),
      surveySourceIds: [...new Set(surveyRecords.map(record => record.source))],
      videos: videos.map(({ videoUrl, title, channel }) => ({
        videoUrl,
        title,
        channel,
      })),
    };
  });
  return sort(
    parks,
    park => !park.isFeatured,
    park => normalizeText(park.name),
  );
}
