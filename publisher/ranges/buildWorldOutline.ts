/** Simplifies Natural Earth's countries (via world-atlas) to the outline map's encoded rings. */
import { readFileSync } from 'node:fs';
import { geoEquirectangular, geoStream } from 'd3-geo';
import type { Position } from 'geojson';
import { feature } from 'topojson-client';
import { presimplify, simplify } from 'topojson-simplify';
import { OUTLINE_UNITS_PER_DEGREE } from '../../src/domain/ranges/rangeChunks';
import { encodeDeltas } from '../../src/domain/ranges/runEncoding';

/** Points that add less than this area, in square degrees, are dropped. */
const MIN_POINT_WEIGHT = 0.03;
const ISLAND_POINT_FRACTIONS = [0.2, 0.4, 0.6, 0.8];

/** Exempts a few points of a closed arc from simplification, which would remove a small island. */
function preserveIslandPoints(arc: number[][]): void {
  const [firstX, firstY] = arc[0];
  const [lastX, lastY] = arc[arc.length - 1];
  if (firstX === lastX && firstY === lastY) {
    for (const fraction of ISLAND_POINT_FRACTIONS) {
      arc[Math.floor(arc.length * fraction)][2] = Infinity;
    }
  }
}

function loadCountryRings(): Position[][] {
  const topology = presimplify(
    JSON.parse(
      readFileSync(require.resolve('world-atlas/countries-50m.json'), 'utf8'),
    ),
  );
  topology.arcs.forEach(preserveIslandPoints);
  const simplified = simplify(topology, MIN_POINT_WEIGHT);

  // This projection maps degrees to themselves, and splits polygons at the antimeridian.
  const projection = geoEquirectangular()
    .scale(180 / Math.PI)
    .translate([0, 0])
    .reflectY(true)
    .precision(0);
  const rings: Position[][] = [];
  geoStream(
    feature(simplified, simplified.objects.countries),
    projection.stream({
      lineStart: () => rings.push([]),
      point: (x, y) => rings[rings.length - 1].push([x, y]),
      lineEnd: () => undefined,
      polygonStart: () => undefined,
      polygonEnd: () => undefined,
    }),
  );
  return rings.filter(ring => ring.length >= 3).map(ring => [...ring, ring[0]]);
}

/** Decode the result with `worldOutlineChunkSchema`. */
export function buildWorldOutline(): string[][] {
  return loadCountryRings().map(ring =>
    [0, 1].map(axis =>
      encodeDeltas(
        ring.map(point => Math.round(point[axis] * OUTLINE_UNITS_PER_DEGREE)),
      ),
    ),
  );
}
