/** Splits a table into columnar shards that are addressed by row position. */
import { rollup } from 'd3-array';
import { encodeTable } from '../src/domain/catalog/columnarTable';
import { getShardPosition } from '../src/domain/catalog/sharding';
import type { ChunkMap } from './content/contentSource';

export function buildRowShards<Row extends object>(
  chunkPrefix: string,
  rows: readonly Row[],
  columnNames: readonly (keyof Row & string)[],
): ChunkMap {
  return Object.fromEntries(
    rollup(
      rows.entries(),
      entries =>
        encodeTable(
          entries.map(([, row]) => row),
          columnNames,
        ),
      ([index]) => getShardPosition(chunkPrefix, index, rows.length).chunkName,
    ),
  );
}
