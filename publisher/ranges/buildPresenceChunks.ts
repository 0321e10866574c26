/** Builds the position-to-species chunks, one per latitude band. */
import { group, sort } from 'd3-array';
import {
  getPresenceBand,
  getPresenceChunkName,
  PRESENCE_BAND_COUNT,
  type ContinentCells,
} from '../../src/domain/ranges/rangeChunks';
import { encodeDeltas, encodeRuns } from '../../src/domain/ranges/runEncoding';
import { CONTINENTS } from '../../src/types/geography';
import type { CellRun } from '../../src/types/speciesRange';
import type { ChunkMap } from '../content/contentSource';
import { mergeRuns } from './cellSets';

/** In the returned runs, `row` is the band number. */
function mergeIntoBands(runs: readonly CellRun[]): CellRun[] {
  return mergeRuns(
    runs.map(({ row, column, length }) => ({
      row: getPresenceBand(row),
      column,
      length,
    })),
  );
}

/** `speciesCells` has one item per species, in index order. */
export function buildPresenceChunks(
  speciesCells: readonly CellRun[][],
  continentCells: ContinentCells,
): ChunkMap {
  const entriesByBand = group(
    speciesCells.flatMap((cells, speciesIndex) =>
      mergeIntoBands(cells).map(run => ({ speciesIndex, run })),
    ),
    entry => entry.run.row,
  );
  const continents = CONTINENTS.map(name => ({
    name,
    runs: mergeIntoBands(continentCells[name]),
  }));

  const chunks: ChunkMap = {};
  for (let band = 0; band < PRESENCE_BAND_COUNT; band++) {
    // Column order keeps the deltas, and so the encoded text, short.
    const entries = sort(
      entriesByBand.get(band) ?? [],
      entry => entry.run.column,
    );
    chunks[getPresenceChunkName(band)] = {
      speciesIndexes: encodeDeltas(entries.map(entry => entry.speciesIndex)),
      runs: encodeRuns(entries.map(entry => entry.run)),
      continents: Object.fromEntries(
        continents.map(({ name, runs }) => [
          name,
          encodeRuns(runs.filter(run => run.row === band)),
        ]),
      ),
    };
  }
  return chunks;
}
