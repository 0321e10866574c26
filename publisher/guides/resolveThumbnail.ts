/** Resolves a guide's `thumbnail` reference to the layers that its card draws. */
import { splitReference } from '../../src/domain/guides/guideReferences';
import {
  figureLayerSchema,
  type FigureLayer,
  type GuideThumbnail,
} from '../../src/types/guideFigure';
import { assertNoIssues, ContentError } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { checkLayer, loadFigures } from './loadFigures';
import type { GuideFile } from './loadGuideFiles';

const CANVAS_SIZE = { width: 100, height: 100 };
/** Leaves a margin for the claws and dewclaws outside the measured length. */
const FOOTPRINT_LENGTH = 62;
const SILHOUETTE_SIZE = 90;

function createLayer(scheme: string, key: string): FigureLayer | null {
  switch (scheme) {
    case 'footprint':
      return figureLayerSchema.parse({
        type: scheme,
        formKey: key,
        length: FOOTPRINT_LENGTH,
      });
    case 'silhouette':
      return figureLayerSchema.parse({
        type: scheme,
        silhouetteKey: key,
        size: SILHOUETTE_SIZE,
      });
    default:
      return null;
  }
}

export function resolveThumbnail(
  source: ContentSource,
  { thumbnail, fileName }: Pick<GuideFile, 'thumbnail' | 'fileName'>,
): GuideThumbnail {
  const { scheme, id } = splitReference(thumbnail);
  const figure = source.loadOnce(loadFigures).get(id);
  if (scheme === 'figure' && figure) {
    return { canvasSize: figure.canvasSize, layers: figure.panels[0].layers };
  }
  const layer = createLayer(scheme, id);
  if (!layer) {
    const message = `thumbnail "${thumbnail}" must be an existing footprint:<key>, silhouette:<key> or figure:<id>`;
    throw new ContentError([{ fileName, message }]);
  }
  assertNoIssues(
    checkLayer(source, layer).map(message => ({
      fileName,
      message: `thumbnail: ${message}`,
    })),
  );
  return { canvasSize: CANVAS_SIZE, layers: [layer] };
}
