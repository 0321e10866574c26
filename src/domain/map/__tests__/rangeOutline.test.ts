import { extractRangeOutline } from '../rangeOutline';

function extractLines(ring) {
  return extractRangeOutline({ type: 'MultiPolygon', coordinates: [[ring]] })
    .coordinates;
}

it('keeps a ring away from the antimeridian whole', () => {
  const ring = [
    [0, 0],
    [1, 0],
    [0, 1],
    [0, 0],
  ];
  expect(extractLines(ring)).toEqual([ring]);
});

it('omits the edge that runs along the antimeridian', () => {
  expect(
    extractLines([
      [170, 0],
      [180, 0],
      [180, 2],
      [180, 5],
      [170, 0],
    ]),
  ).toEqual([
    [
      [170, 0],
      [180, 0],
    ],
    [
      [180, 5],
      [170, 0],
    ],
  ]);
});
