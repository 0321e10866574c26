/** Loads footprint forms, gait diagrams and silhouettes from the catalog. */
import { getDrawingChunkName } from '../domain/drawing/chunkNames';
import {
  calculateGaitLayout,
  type GaitLayout,
} from '../domain/drawing/gaitLayout';
import { getLargerFoot } from '../domain/drawing/placeholderLayout';
import type { Catalog } from '../types/catalog';
import {
  footprintFormSchema,
  gaitPatternSchema,
  silhouetteSchema,
  type FootDrawing,
  type FootprintForm,
  type Silhouette,
} from '../types/drawing';
import type { Gait } from '../types/observation';
import type { SpeciesSummary } from '../types/species';

export type SpeciesArtworkKeys = Pick<
  SpeciesSummary,
  'silhouetteKey' | 'pawIllustrationKey'
>;

export interface SpeciesArtwork {
  silhouette: Silhouette;
  footprint: FootDrawing | null;
}

export function loadFootprintForm(
  catalog: Catalog,
  formKey: string,
): Promise<FootprintForm> {
  return catalog.loadChunk(
    getDrawingChunkName('footprint', formKey),
    footprintFormSchema,
  );
}

export async function loadGaitLayout(
  catalog: Catalog,
  gait: Gait,
): Promise<GaitLayout> {
  const pattern = await catalog.loadChunk(
    getDrawingChunkName('gait', gait),
    gaitPatternSchema,
  );
  return calculateGaitLayout(
    pattern,
    await loadFootprintForm(catalog, pattern.formKey),
  );
}

export async function loadSpeciesArtwork(
  catalog: Catalog,
  { silhouetteKey, pawIllustrationKey }: SpeciesArtworkKeys,
): Promise<SpeciesArtwork> {
  const [silhouette, form] = await Promise.all([
    catalog.loadChunk(
      getDrawingChunkName('silhouette', silhouetteKey),
      silhouetteSchema,
    ),
    pawIllustrationKey === null
      ? null
      : loadFootprintForm(catalog, pawIllustrationKey),
  ]);
  return { silhouette, footprint: form && getLargerFoot(form) };
}
