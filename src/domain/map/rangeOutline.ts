/** The edge of a range as lines, without the seam where its polygons are cut at the antimeridian. */
import type { MultiLineString, MultiPolygon, Position } from 'geojson';

function splitRingAtSeams(ring: Position[]): Position[][] {
  const lines: Position[][] = [];
  let startIndex = 0;
  for (let index = 1; index < ring.length; index++) {
    const lon = ring[index][0];
    if (Math.abs(lon) === 180 && lon === ring[index - 1][0]) {
      lines.push(ring.slice(startIndex, index));
      startIndex = index;
    }
  }
  lines.push(ring.slice(startIndex));
  return lines.filter(line => line.length > 1);
}

export function extractRangeOutline(geometry: MultiPolygon): MultiLineString {
  return {
    type: 'MultiLineString',
    coordinates: geometry.coordinates.flat().flatMap(splitRingAtSeams),
  };
}
