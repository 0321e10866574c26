/** Renders classifier crops and locator scenes of every class. */
import { calculateSum } from '../../statistics/vectors';
import { CROP_SIZE, CROPPED_FOOTPRINT } from '../crops';
import { NEGATIVE_CLASSES, type FootprintLabel } from '../modelMetadata';
import { arrangeFeet, type Arrangement } from '../rendering/arrangeFeet';
import { loadFootShapes } from '../rendering/footShapes';
import {
  createBootMarks,
  createDentMarks,
  createTireMarks,
} from '../rendering/nonAnimalMarks';
import type { Random } from '../../statistics/random';
import { renderScene, type Framing } from '../rendering/renderScene';
import { sampleSceneFraming } from './photoSamples';
import type { Sample } from './shards';

interface RenderClass {
  name: string;
  /** Relative share of the renders. */
  weight: number;
  createArrangement(random: Random): Arrangement;
}

const NEGATIVE_RENDER_CLASSES: RenderClass[] = [
  {
    name: 'no-print',
    weight: 5,
    createArrangement: random => ({
      subject: [],
      neighbors: random.sampleBoolean(0.5) ? createDentMarks(random) : [],
    }),
  },
  {
    name: 'boot',
    weight: 5,
    createArrangement: random => ({
      subject: createBootMarks(random),
      neighbors: [],
    }),
  },
  {
    name: 'tire',
    weight: 3,
    createArrangement: random => ({
      subject: [],
      neighbors: createTireMarks(random),
    }),
  },
];

/** A label with more photos gets more renders, shared among its forms in proportion to 1, 1/2, 1/3 and so on. */
export function loadRenderClasses(
  contentDirectory: string,
  labels: readonly FootprintLabel[],
): RenderClass[] {
  const formClasses = labels.flatMap(({ forms, groupPattern, photoCount }) => {
    const totalShare = calculateSum(forms.map((_form, rank) => 1 / (rank + 1)));
    return forms.map((name, rank): RenderClass => {
      const shapes = loadFootShapes(contentDirectory, name);
      return {
        name,
        weight: Math.sqrt(photoCount + 1) / (rank + 1) / totalShare,
        createArrangement: random => arrangeFeet(random, shapes, groupPattern),
      };
    });
  });
  return [...formClasses, ...NEGATIVE_RENDER_CLASSES];
}

export function sampleRenderClass(
  random: Random,
  classes: readonly RenderClass[],
): RenderClass {
  let remainingWeight = random.sampleUniform(
    0,
    calculateSum(classes.map(({ weight }) => weight)),
  );
  for (const renderClass of classes) {
    remainingWeight -= renderClass.weight;
    if (remainingWeight < 0) {
      return renderClass;
    }
  }
  return classes[classes.length - 1];
}

function renderSample(
  random: Random,
  renderClass: RenderClass,
  framing: Framing,
  substratePatches: readonly Uint8Array[],
): Sample {
  return {
    ...renderScene(
      { size: CROP_SIZE, random },
      renderClass.createArrangement(random),
      framing,
      substratePatches,
    ),
    classNames: [renderClass.name],
    footprint: NEGATIVE_CLASSES.includes(renderClass.name) ? null : framing,
    fold: null,
  };
}

/** The toes point up. A boot is often magnified, since the locator may select only part of its tread. */
export function renderCrop(
  random: Random,
  renderClass: RenderClass,
  substratePatches: readonly Uint8Array[],
): Sample {
  const zoom =
    renderClass.name === 'boot' ? Math.max(1, random.sampleUniform(0, 3)) : 1;
  const side = CROPPED_FOOTPRINT.side * zoom;
  const y =
    CROPPED_FOOTPRINT.y +
    (side - CROPPED_FOOTPRINT.side) * random.sampleUniform(-0.5, 0.5);
  // A box drawn on a photo also encloses the walls of the footprint.
  const framing = {
    x: CROPPED_FOOTPRINT.x,
    y,
    side: side * random.sampleUniform(0.85, 1),
    angle: 0,
  };
  return renderSample(random, renderClass, framing, substratePatches);
}

export function renderLocatorScene(
  random: Random,
  renderClass: RenderClass,
  substratePatches: readonly Uint8Array[],
): Sample {
  const framing = {
    ...sampleSceneFraming(random),
    angle: random.sampleUniform(0, 2 * Math.PI),
  };
  const zoom = NEGATIVE_CLASSES.includes(renderClass.name)
    ? random.sampleUniform(1, 3)
    : 1;
  return renderSample(
    random,
    renderClass,
    { ...framing, side: framing.side * zoom },
    substratePatches,
  );
}
