import { layOutMarkerLabels } from '../markerLabels';

/** One degree is 10 points, and longitude 0 is at x = 100. */
const VIEWPORT = {
  width: 200,
  height: 200,
  center: { lat: 0, lon: 0 },
  pointsPerLon: 10,
  pointsPerLat: 10,
};

function createMarker(label, lon) {
  return { id: label, label, coordinates: { lat: 0, lon } };
}

it('puts a label to the right of its marker', () => {
  const [{ box }] = layOutMarkerLabels([createMarker('Arches', 0)], VIEWPORT);
  expect(box.x).toBeGreaterThan(100);
});

it('puts a label to the left of a marker at the right edge', () => {
  const [{ box }] = layOutMarkerLabels([createMarker('Arches', 9)], VIEWPORT);
  expect(box.x + box.width).toBeLessThan(190);
});

it('omits the later of two labels that need the same space', () => {
  const markers = [
    createMarker('Great Sand Dunes', -8),
    createMarker('Rocky Mountain', 8),
  ];
  expect(layOutMarkerLabels(markers, VIEWPORT)).toMatchObject([
    { marker: { id: 'Great Sand Dunes' } },
  ]);
});

it('omits the label of a marker outside the viewport', () => {
  expect(layOutMarkerLabels([createMarker('Arches', 10.5)], VIEWPORT)).toEqual(
    [],
  );
});
