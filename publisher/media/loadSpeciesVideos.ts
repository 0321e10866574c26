/** Loads and checks content/species-videos.csv. */
import { group } from 'd3-array';
import { z } from 'zod';
import { videoSchema, videoUrlSchema, type Video } from '../../src/types/media';
import { assertNoIssues } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { nullableTextCell, textCell } from '../content/csvCells';
import { readCsvTable } from '../content/readCsvTable';
import { checkLinkedColumn, checkUniqueColumn } from '../content/rowIssues';
import { loadSpecies, SPECIES_FILE_NAME } from '../species/loadSpecies';

const videoRowSchema = z.object({
  scientificName: textCell,
  videoUrl: videoUrlSchema,
  title: textCell,
  channel: nullableTextCell,
});

/** Keyed by scientific name. */
export function loadSpeciesVideos(source: ContentSource): Map<string, Video[]> {
  const { speciesByScientificName } = source.loadOnce(loadSpecies);
  const rows = readCsvTable(source, 'species-videos.csv', videoRowSchema);
  const rowsByName = [...group(rows, row => row.scientificName)];
  assertNoIssues([
    ...checkLinkedColumn(
      rows,
      'scientificName',
      speciesByScientificName,
      SPECIES_FILE_NAME,
    ),
    ...rowsByName.flatMap(([, speciesRows]) =>
      checkUniqueColumn(speciesRows, 'videoUrl'),
    ),
  ]);
  return new Map(
    rowsByName.map(([name, speciesRows]) => [
      name,
      z.array(videoSchema).parse(speciesRows),
    ]),
  );
}
