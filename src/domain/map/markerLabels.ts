/** Positions marker labels on the outline map, so that none overlaps a marker or another label. */
import type { MapMarker } from '../../types/deviceViews';
import type { Box, DrawingPoint } from '../../types/drawing';
import { projectCoordinates, type MapViewport } from './mapViewport';

interface MarkerLabel {
  marker: MapMarker;
  box: Box;
}

export const MARKER_LABEL_FONT_SIZE = 12;
/** SVG text cannot be measured before it is drawn, so its width is estimated. */
const CHARACTER_WIDTH = MARKER_LABEL_FONT_SIZE / 2;
const LABEL_HEIGHT = 14;
const MARKER_CLEARANCE = 8;
const MAX_CANDIDATE_COUNT = 40;

function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function isBoxVisible(
  { x, y, width, height }: Box,
  viewport: MapViewport,
): boolean {
  return (
    x >= 0 &&
    y >= 0 &&
    x + width <= viewport.width &&
    y + height <= viewport.height
  );
}

function createMarkerBox({ x, y }: DrawingPoint): Box {
  return {
    x: Math.round(x) - MARKER_CLEARANCE,
    y: Math.round(y) - LABEL_HEIGHT / 2,
    width: 2 * MARKER_CLEARANCE,
    height: LABEL_HEIGHT,
  };
}

/** Earlier markers have priority. A label that fits on neither side of its marker is omitted. */
export function layOutMarkerLabels(
  markers: readonly MapMarker[],
  viewport: MapViewport,
): MarkerLabel[] {
  const visibleMarkers = markers
    .map(marker => ({
      marker,
      box: createMarkerBox(projectCoordinates(marker.coordinates, viewport)),
    }))
    .filter(({ box }) => isBoxVisible(box, viewport));
  const occupiedBoxes = visibleMarkers.map(({ box }) => box);
  const labels: MarkerLabel[] = [];

  function isBoxFree(box: Box): boolean {
    return (
      isBoxVisible(box, viewport) &&
      !occupiedBoxes.some(occupiedBox => areBoxesOverlapping(box, occupiedBox))
    );
  }

  for (const { marker, box } of visibleMarkers.slice(0, MAX_CANDIDATE_COUNT)) {
    const width = marker.label.length * CHARACTER_WIDTH;
    const rightBox = { ...box, x: box.x + box.width, width };
    const leftBox = { ...box, x: box.x - width, width };
    const labelBox = [rightBox, leftBox].find(isBoxFree);
    if (labelBox) {
      occupiedBoxes.push(labelBox);
      labels.push({ marker, box: labelBox });
    }
  }
  return labels;
}
