/** Draws a range over the outline map, with a world locator when the map shows a small region. */
import type { MultiPolygon } from 'geojson';
import { buildGeometryPath } from '../../../src/domain/map/geometryPath';
import { buildGraticule } from '../../../src/domain/map/graticule';
import {
  fitViewport,
  frameRangeBounds,
  projectCoordinates,
  type MapViewport,
} from '../../../src/domain/map/mapViewport';
import { extractRangeOutline } from '../../../src/domain/map/rangeOutline';
import {
  LIGHT_MAP_COLORS,
  MAP_SIZES,
  RANGE_FILL_OPACITY,
} from '../../../src/theme/mapColors';
import { FONTS } from '../../../src/theme/typography';
import type { Box } from '../../../src/types/drawing';
import type { SpeciesRange } from '../../../src/types/speciesRange';
import type { PdfDocument } from '../renderPdf';
import { getSheetOutlines } from './sheetOutlines';

const CORNER_RADIUS = 7;
const BORDER_WIDTH = 0.35;
const RANGE_OUTLINE_WIDTH = 0.8;
const LABEL_SIZE = 7.5;
const LABEL_INSET = 3;
const LOCATOR_SIZE = { width: 104, height: 62 };
const LOCATOR_INSET = 7;
const MAX_LOCATED_SPAN_DEGREES = 80;

/** Clips all later drawing to the viewport, until the caller restores the graphics state. */
function drawBaseMap(
  document: PdfDocument,
  outline: MultiPolygon,
  viewport: MapViewport,
): void {
  const { water, land, border } = LIGHT_MAP_COLORS;
  const landPath = buildGeometryPath(outline, viewport);
  document
    .roundedRect(0, 0, viewport.width, viewport.height, CORNER_RADIUS)
    .lineWidth(1)
    .fillAndStroke(water, border);
  document
    .roundedRect(0, 0, viewport.width, viewport.height, CORNER_RADIUS)
    .clip();
  document.path(landPath).lineWidth(BORDER_WIDTH).fillAndStroke(land, border);
}

function drawGraticule(document: PdfDocument, viewport: MapViewport): void {
  const { path, meridians, parallels } = buildGraticule(viewport);
  const { graticuleLabel } = LIGHT_MAP_COLORS;
  document
    .save()
    .strokeColor(graticuleLabel, 0.2)
    .path(path)
    .stroke()
    .restore();
  document.font(FONTS.regular, LABEL_SIZE).fillColor(graticuleLabel);
  for (const { offset, label } of meridians) {
    document.text(
      label,
      offset + LABEL_INSET,
      viewport.height - document.currentLineHeight() - 1,
      { lineBreak: false },
    );
  }
  for (const { offset, label } of parallels) {
    document.text(label, LABEL_INSET, offset, { lineBreak: false });
  }
}

function drawLocator(document: PdfDocument, viewport: MapViewport): void {
  const { lon } = viewport.center;
  const locatorViewport = {
    ...LOCATOR_SIZE,
    center: { lon, lat: 0 },
    pointsPerLon: LOCATOR_SIZE.width / 360,
    pointsPerLat: LOCATOR_SIZE.height / 180,
  };
  const { x, y } = projectCoordinates(viewport.center, locatorViewport);
  document
    .save()
    .translate(
      viewport.width - LOCATOR_SIZE.width - LOCATOR_INSET,
      LOCATOR_INSET,
    );
  drawBaseMap(document, getSheetOutlines().locator, locatorViewport);
  document
    .circle(x, y, 2.6)
    .lineWidth(0.8)
    .fillAndStroke(LIGHT_MAP_COLORS.range, LIGHT_MAP_COLORS.markerStroke)
    .restore();
}

export function drawRangeMap(
  document: PdfDocument,
  range: SpeciesRange,
  box: Box,
): void {
  const viewport = fitViewport(
    frameRangeBounds(range.bounds),
    box,
    MAP_SIZES.boundsPadding,
  );
  document.save().translate(box.x, box.y).lineCap('round').lineJoin('round');
  drawBaseMap(document, getSheetOutlines().world, viewport);
  drawGraticule(document, viewport);
  document
    .save()
    .lineWidth(RANGE_OUTLINE_WIDTH)
    .fillOpacity(RANGE_FILL_OPACITY)
    .path(buildGeometryPath(range.geometry, viewport))
    .fill(LIGHT_MAP_COLORS.range, 'even-odd')
    .path(buildGeometryPath(extractRangeOutline(range.geometry), viewport))
    .stroke(LIGHT_MAP_COLORS.rangeOutline)
    .restore();
  if (viewport.width / viewport.pointsPerLon < MAX_LOCATED_SPAN_DEGREES) {
    drawLocator(document, viewport);
  }
  document.restore();
}
