/** Loads the figures in content/guides/figures, keyed by file name, and checks their layers and text. */
import svgpath from 'svgpath';
import {
  guideFigureSchema,
  type FigureLayer,
  type GuideFigure,
} from '../../src/types/guideFigure';
import { assertNoIssues } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { listFileKeys, readJsonFile } from '../drawings/drawingFiles';
import { loadFootprintForms } from '../drawings/loadFootprintForms';
import { loadSilhouetteArtwork } from '../drawings/loadSilhouetteArtwork';
import { checkMeasurements } from './checkMeasurements';

const SUBDIRECTORY = 'guides/figures';

/** Returns one message for each problem. */
export function checkLayer(
  source: ContentSource,
  layer: FigureLayer,
): string[] {
  if (
    layer.type === 'footprint' &&
    !source.loadOnce(loadFootprintForms).has(layer.formKey)
  ) {
    return [`formKey "${layer.formKey}" is not in drawings/footprints`];
  }
  if (
    layer.type === 'silhouette' &&
    !source.loadOnce(loadSilhouetteArtwork).has(layer.silhouetteKey)
  ) {
    return [`silhouetteKey "${layer.silhouetteKey}" is not in silhouettes.csv`];
  }
  // react-native-svg throws in native code on malformed path data.
  if (layer.type === 'path' && svgpath(layer.path).err !== '') {
    return [`path "${layer.path}" is not valid SVG path data`];
  }
  return [];
}

function readFigure(source: ContentSource, fileName: string): GuideFigure {
  const figure = readJsonFile(source, fileName, guideFigureSchema);
  const panelTexts = figure.panels.flatMap(({ title = '', callouts }) => [
    title,
    ...callouts.map(({ text }) => text),
  ]);
  const messages = [
    ...figure.panels
      .flatMap(({ layers }) => layers)
      .flatMap(layer => checkLayer(source, layer)),
    ...checkMeasurements([figure.description, ...panelTexts]),
  ];
  assertNoIssues(messages.map(message => ({ fileName, message })));
  return figure;
}

export function loadFigures(
  source: ContentSource,
): ReadonlyMap<string, GuideFigure> {
  return new Map(
    listFileKeys(source, SUBDIRECTORY, '.json').map(id => [
      id,
      readFigure(source, `${SUBDIRECTORY}/${id}.json`),
    ]),
  );
}
