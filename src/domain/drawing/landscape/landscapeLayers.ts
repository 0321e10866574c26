/** Generates the SVG layers of a landscape, varied by a seed. */
import type { Landscape, LandscapeLayer } from '../../../types/drawing';
import { SKY_ELEMENTS, type SceneElement } from './sceneElements';
import { SCENES } from './scenes';
import { createRandomSampler, type RandomSampler } from './seededRandom';
import { buildSpritesPath, samplePlacements } from './sprites';
import { TERRAIN_BUILDERS } from './terrain';

function buildElementLayers(
  element: SceneElement,
  sampleRange: RandomSampler,
): LandscapeLayer[] {
  if ('terrain' in element) {
    const buildPath = TERRAIN_BUILDERS[element.terrain];
    return [
      { colorRole: element.color, path: buildPath(sampleRange, element) },
    ];
  }
  const placements = samplePlacements(sampleRange, element);
  return element.sprites.map(([name, colorRole]) => ({
    colorRole,
    path: buildSpritesPath(name, placements),
  }));
}

/** Returns the layers in paint order. The sky gradient goes behind them. */
export function buildLandscapeLayers(
  landscape: Landscape,
  seed: string,
): LandscapeLayer[] {
  const sampleRange = createRandomSampler(seed);
  return [...SKY_ELEMENTS, ...SCENES[landscape]].flatMap(element =>
    buildElementLayers(element, sampleRange),
  );
}
